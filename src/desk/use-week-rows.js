import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, daysFrom } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { isChangeable } from '#domain/shifts/shift-changes.js';
import { OPEN_SHIFTS } from '#domain/shifts/week.js';
import { hasWords } from '#domain/typing/fold-text.js';
import { useNow } from '#src/hooks/use-now.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';
import { useWarningWords } from '#src/shifts/use-warning-words.js';
import { useWeek } from '#src/shifts/use-week.js';

import { weekRows } from './week-rows.js';

/**
 * What `useWeek` gives, with the week's `days` and its `rows`. Those who have no shift get a WeekRow too, to be given one.
 * `canMove(shift)` says whether one may be moved, and `describe(shift)` gives its GridShift's props.
 */
export function useWeekRows({ from, by, search, clientId, workerId }) {
  const { t } = useTranslation();
  const now = useNow();
  const words = useShiftWords();
  const { label } = useWarningWords();
  const week = useWeek({ from, by, clientId, workerId });
  const { groups, schedule } = week;
  const { users, clients: clientsById } = schedule;
  // The schedule changes with each punch, which changes no row.
  const clientIdsOf = by === 'client' ? schedule.clientIdsOf : null;
  const days = useMemo(() => daysFrom(from, addDays(from, 6)), [from]);

  const all = useMemo(() => {
    const open = { id: OPEN_SHIFTS, name: t('shifts:openShifts') };
    const named = groups.map((group) => (group.id === OPEN_SHIFTS ? { ...group, ...open } : group));

    function workers() {
      const active = [...users.values()].filter((user) => user.active);

      return [open, ...active.map(({ id, displayName }) => ({ id, name: displayName }))];
    }

    // A resident of a house that has shifts is in the house's row.
    function clients() {
      const served = new Set(groups.flatMap(({ shifts }) => shifts.flatMap(clientIdsOf)));
      const waiting = [...clientsById.values()].filter(({ id, archived }) => !archived && !served.has(id));

      return waiting.map((client) => ({ id: client.id, name: fullName(client) }));
    }

    const only = workerId ?? clientId;
    const others = (by === 'worker' ? workers() : clients()).filter(({ id }) => !only || id === only);

    return weekRows(named, others, { by, days });
  }, [t, groups, users, clientsById, clientIdsOf, by, days, clientId, workerId]);

  // The open shifts stay in view during a search, so that they can be given to the worker who was found.
  const rows = useMemo(
    () => (search ? all.filter(({ id, name }) => id === OPEN_SHIFTS || hasWords(name, search)) : all),
    [all, search],
  );

  const canMove = (shift) => isChangeable(shift, now);

  function describe(shift) {
    const { warnings, lacksClockIn, unsent } = week.statusOf(shift);

    return {
      name: by === 'worker' ? words.served(shift) : words.worker(shift),
      warnings: [...(lacksClockIn ? [t('desk:week.noClockIn')] : []), ...warnings.map(label)],
      unsent: Boolean(unsent),
      isFixed: !canMove(shift),
    };
  }

  return { ...week, days, rows, canMove, describe };
}
