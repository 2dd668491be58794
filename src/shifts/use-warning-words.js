import { useTranslation } from 'react-i18next';

import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { useShiftWords } from './use-shift-words.js';

/** Words for what a supervisor weighs: a warning as a `sentence` or as a short `label`, and a `candidate`'s facts in one line. */
export function useWarningWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();

  function sentence({ kind, shift, other, credential, week, ms, count = 1 }) {
    const first = t(`shifts:warning.${kind}`, {
      worker: words.worker(shift),
      served: words.served(shift),
      day: format.day(week ?? (other ?? shift).day),
      time: ms && format.duration(ms),
      ...(credential && { credential: credential.name, date: format.date(credential.expiresOn) }),
      ...(other && { otherServed: words.served(other), otherTimes: words.times(other) }),
    });
    const more = { count: count - 1 };

    if (count === 1 || !['workerBooked', 'clientBooked', 'clientAway', 'overForty'].includes(kind)) return first;

    return `${first} ${week ? t('shifts:moreWeeks', more) : t('shifts:moreShifts', more)}`;
  }

  const label = ({ kind }) => t(`shifts:warningLabel.${kind}`);

  const candidate = ({ isFree, visitCount, weekMs }) =>
    joinWithDots([
      isFree && t('shifts:cover.free'),
      visitCount > 0 ? t('shifts:cover.visits', { count: visitCount }) : t('shifts:cover.noVisits'),
      t('shifts:cover.week', { time: format.duration(weekMs) }),
    ]);

  return { sentence, label, candidate };
}
