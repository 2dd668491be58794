import { breachesOf, rangeOf } from '#domain/readings/reading-limits.js';
import { amountText, valueText } from '#domain/readings/reading-text.js';
import { doubtAbout } from '#domain/readings/unlikely-values.js';

export const READING_ICONS = {
  bloodPressure: 'gauge',
  pulse: 'heart-pulse',
  temperature: 'thermometer',
  oxygen: 'lungs',
  glucose: 'water-outline',
  weight: 'scale-bathroom',
  bowel: 'toilet',
  seizure: 'flash-outline',
};

export const typeLabel = (t, readingType) => t(`fields:value.${readingType}`);

/** Such as "128/82 mmHg". It is '' for a bowel movement or a seizure without details. */
export const valueLabel = (t, reading) => valueText(reading, (size) => t(`fields:value.${size}`));

/** Such as "Blood pressure: 128/82 mmHg". */
export const readingLabel = (t, reading) =>
  [typeLabel(t, reading.readingType), valueLabel(t, reading)].filter(Boolean).join(': ');

/** The `title` and `message` that question an unlikely reading, or null for a likely one. */
export function doubtWords(t, reading) {
  const doubt = doubtAbout(reading);

  return (
    doubt && {
      title: t('readings:doubt.title', { value: valueLabel(t, reading) }),
      message: t(`readings:doubt.cause.${doubt.cause}`, { ...doubt, celsius: reading.temperature }),
    }
  );
}

/** A sentence for each limit that a reading is outside. */
export const breachLines = (t, reading) =>
  breachesOf(reading).map(({ field, side, limit }) =>
    limit
      ? t(`readings:outside.${side}`, { name: t(`readings:field.${field}`), limit: amountText(field, limit) })
      : t(`readings:meter.beyond.${side}`),
  );

/** A client's limits for one field, such as "Limits: 70 to 250 mg/dL", if she has any. */
export function rangeLabel(t, client, field) {
  const { low, high } = rangeOf(client, field);

  if (low && high) return t('readings:range.both', { low, high: amountText(field, high) });
  if (low) return t('readings:range.low', { limit: amountText(field, low) });

  return high ? t('readings:range.high', { limit: amountText(field, high) }) : undefined;
}
