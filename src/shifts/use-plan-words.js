import { useTranslation } from 'react-i18next';

import { TERMS } from '#domain/shifts/schemas.js';
import { isSingle } from '#domain/shifts/shift-changes.js';
import { parseShiftId } from '#domain/shifts/shift-ids.js';
import { useFormat } from '#src/hooks/use-format.js';
import { daysLabel } from '#src/tasks/task-words.js';

import { useShiftWords } from './use-shift-words.js';

/** Gives the function that puts a pattern or a change into a `title` and the `lines` that say what it set. */
export function usePlanWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();

  function titleOf({ patternId, cancelled, onlyThisDay, startDate, movedTo }, once) {
    const day = format.day(startDate);

    if (!patternId) return once ? t('shifts:plan.single', { day }) : t('shifts:plan.pattern', { day });
    if (movedTo) return t('shifts:plan.moved', { day, to: format.day(parseShiftId(movedTo).day) });
    if (cancelled) return onlyThisDay ? t('shifts:plan.cancelOne', { day }) : t('shifts:plan.cancelLater', { day });

    return onlyThisDay ? t('shifts:plan.changeOne', { day }) : t('shifts:plan.changeLater', { day });
  }

  return (plan) => {
    const once = isSingle([plan]);
    const sets = (term) => (plan.changed ?? TERMS).includes(term);
    const changes = (term) => plan.changed?.includes(term);
    const lines = [
      sets('start') && `${format.time(plan.start)} – ${format.time(plan.end)}`,
      sets('workerId') && (plan.workerId ? words.worker(plan) : t('missed:openShift')),
      !plan.patternId && !once && words.repeats(plan),
      changes('weekdays') && daysLabel(format, plan.weekdays),
      changes('everyWeeks') && t('shifts:repeat.weeks', { count: plan.everyWeeks }),
      changes('endDate') &&
        (plan.endDate ? t('shifts:repeat.until', { date: format.date(plan.endDate) }) : t('shifts:repeat.noEnd')),
      changes('programId') && words.service(plan),
      changes('locationId') && words.place(plan),
      plan.tooLateFor && t('shifts:plan.tooLate', { days: plan.tooLateFor.map(format.day).join('; ') }),
      plan.crossedName && t('shifts:plan.crossed', { name: plan.crossedName }),
      plan.crossedName && plan.movedTo && !plan.voided && t('shifts:plan.crossedMove'),
    ];

    return { title: titleOf(plan, once), lines: lines.filter(Boolean) };
  };
}
