import { MEASURES, METER_WORDS } from './reading-types.js';

// Values with their units, which are written the same way in both languages and in reports.

function lengthText(total) {
  const [minutes, seconds] = [Math.floor(total / 60), total % 60];

  return [minutes && `${minutes} min`, seconds && `${seconds} s`].filter(Boolean).join(' ');
}

/** One field's value or limit, such as "98.6 °F", "95%" or "2 min 30 s". */
export function amountText(field, value) {
  if (METER_WORDS.includes(value)) return value;
  if (field === 'seizureSeconds') return lengthText(value);

  const { unit } = MEASURES[field];

  return /^[%/]/.test(unit) ? `${value}${unit}` : `${value} ${unit}`;
}

/** A reading's value, such as "128/82 mmHg", or '' if it has none. `nameSize` gives the word for a stool's size. */
export function valueText(reading, nameSize) {
  const { readingType, systolic, diastolic, stoolSize, stoolType, seizureSeconds } = reading;

  if (readingType === 'bloodPressure') return `${systolic}/${amountText('diastolic', diastolic)}`;
  if (readingType === 'seizure') return lengthText(seizureSeconds ?? 0);
  if (readingType === 'bowel')
    return [stoolSize && nameSize(stoolSize), stoolType && `Bristol ${stoolType}`].filter(Boolean).join(', ');

  return MEASURES[readingType] ? amountText(readingType, reading[readingType]) : '';
}
