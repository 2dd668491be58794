import { drugLabel } from '#domain/drugs/drug-label.js';
import { doseLabel } from '#src/medications/dose-words.js';

export const minuteLabel = (t, minute) => (minute === 0 ? t('protocols:atOnce') : t('protocols:atMinute', { minute }));

/** Such as "5:07", and "1:05:07" after an hour. */
export const stopwatchText = (format, elapsed) => format.timer(elapsed).replace(/^0:0?/, '');

/** A protocol's steps, one to a line, for a record's history and the audit trail. */
export const stepsText = (t, steps) =>
  steps
    .map(({ minute, text, spanish, orderId }, index) =>
      [
        minute == null ? `${index + 1}.` : `${minuteLabel(t, minute)}:`,
        text,
        spanish && `/ ${spanish}`,
        orderId && t('protocols:offersMedication'),
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join('\n');

/** A report's line about a dose. */
export const doseLine = (t, format, entry) =>
  t('protocols:finish.dose', {
    name: entry.authorName,
    drug: drugLabel(entry.ordered ?? entry),
    dose: doseLabel(format, entry),
    time: format.time(entry.givenAt),
  });
