import { drugLabel } from '#domain/drugs/drug-label.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { doseLabel } from '#src/medications/dose-words.js';

import { scheduleWords } from './schedule-words.js';

const TEXT_FIELDS = ['instructions', 'purpose', 'prescriber', 'rxcui'];

const textOf = (version, field) => (field === 'instructions' ? instructionsOf(version) : version[field]);

/** What is new in the version `next`, in sentences. */
export function changeWords(t, format, version, next) {
  if (next.stopped) return `${t('orders:state.stopped')}.`;

  const sentencesOf = (one) => [
    `${drugLabel(one)}.`,
    `${doseLabel(format, one)}.`,
    scheduleWords(t, format, one),
    ...TEXT_FIELDS.map((field) => `${t(`orders:field.${field}`)}: ${textOf(one, field) || t('orders:list.removed')}`),
  ];
  const known = version.stopped ? sentencesOf(version).slice(-TEXT_FIELDS.length) : sentencesOf(version);

  return (
    sentencesOf(next)
      .filter((words) => !known.includes(words))
      .join(' ') || t('orders:list.noChange')
  );
}
