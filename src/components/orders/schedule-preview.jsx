import { useTranslation } from 'react-i18next';

import { statusOf, versionShown } from '#domain/medications/slot-status.js';
import { courseChange } from '#domain/orders/midnight-moves.js';
import { crowdedDoses, lostFirstDose, upcomingSlots } from '#domain/orders/order-preview.js';
import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useOrderValues } from '#src/drugs/use-order-values.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { amountLabel } from '#src/medications/dose-words.js';
import { useClientDoses } from '#src/medications/use-dose-context.js';
import { orderChanges, scheduleSchema } from '#src/orders/order-form.js';
import { scheduleWords } from '#src/orders/schedule-words.js';

const DOSES_SHOWN = 4;

/**
 * Puts the order editor's schedule into words, and lists the next doses as they would be after saving, recorded ones
 * included.
 */
export function SchedulePreview({ form, clientId, original, dictionary }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const now = useNow();
  const records = useClientDoses({ clientId, day: useToday() });
  const { data: values } = scheduleSchema(clock).safeParse(useOrderValues(form));

  if (!values || records.loading) return null;

  const typed = { id: original?.id, clientId, ...orderChanges(original, values, now, records.timezone) };
  const order = { ...typed, ...dictionary?.checkOrder(typed, null, now) };
  const { versions } = order;
  const from = values.begins === 'today' ? versions[0].effectiveFrom : now;
  const slots = upcomingSlots(order, from, records).slice(0, DOSES_SHOWN);
  const before = original?.versions.length > 0 ? original : null;
  const crowded = versions !== original?.versions && crowdedDoses({ before, after: order }, records);
  const lostAt = values.frequency === 'taper' && lostFirstDose(order, records.timezone);
  const course = before && courseChange(before.versions.at(-1), versions.at(-1), records.timezone);
  const when = (at) => `${format.nearDay(at, now)} ${format.time(at)}`;

  function lineOf(slot) {
    const status = statusOf(slot, now);
    const { dose, doseGiven = dose, unit } = status === 'given' ? slot.entry : versionShown(slot, now);

    return [
      when(slot.scheduledAt),
      doseGiven > 0 && amountLabel(format, doseGiven, unit),
      status !== 'pending' && t(`medications:status.${status}`),
    ];
  }

  return (
    <>
      <Card tone="primary">
        <Text variant="strong">{scheduleWords(t, format, versions.at(-1))}</Text>
        {values.frequency === 'prn' && slots.length === 0 ? null : (
          <Text variant="detail">{slots.length > 0 ? t('orders:preview.next') : t('orders:preview.none')}</Text>
        )}
        {slots.map((slot) => (
          <Text key={slot.id} tabular>
            {joinWithDots(lineOf(slot))}
          </Text>
        ))}
      </Card>
      {lostAt ? <Notice message={t('orders:preview.lostDose', { when: when(lostAt) })} tone="warning" /> : null}
      {course ? <Notice message={t(`orders:preview.course.${course}`)} tone="warning" /> : null}
      {crowded ? (
        <Notice
          message={t('orders:preview.crowded', { last: when(crowded.last), next: when(crowded.next) })}
          tone="danger"
        />
      ) : null}
    </>
  );
}
