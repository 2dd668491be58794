import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SHIFT_STATES } from '#domain/shifts/day-board.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { useDayBoard } from '#src/desk/use-day-board.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { routes } from '#src/navigation/routes.js';
import { SHIFTS_ICON, useShiftWords } from '#src/shifts/use-shift-words.js';

import { Table } from './table.jsx';

const CHIPS = {
  late: { tone: 'danger', icon: 'clock-alert-outline' },
  open: { tone: 'warning', icon: 'account-question-outline' },
  underWay: { tone: 'primary', icon: 'progress-clock' },
  later: { icon: 'clock-outline' },
  done: { tone: 'success', icon: 'check' },
  missed: { icon: 'calendar-remove-outline' },
  clientAway: { icon: 'bag-suitcase-outline' },
};

const RARE_STATES = ['missed', 'clientAway'];

function useColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const [now, today] = [useNow(), useToday()];

  return useMemo(() => {
    function planned({ shift }) {
      if (!shift) return t('desk:today.unplanned');

      return shift.day === today
        ? words.times(shift)
        : `${format.weekday(shift.day)} ${format.time(shift.startAt)} – ${format.time(shift.endAt)}`;
    }

    function progress({ state, shift, visit }) {
      const { start, end } = visit ? visitSpan(visit) : {};

      if (visit && end) return t('desk:today.worked', { from: format.time(start), to: format.time(end) });
      if (visit) return t('desk:today.inSince', { time: whenLabel(format, start, today) });
      if (state !== 'late') return null;

      return now < shift.endAt
        ? t('desk:today.lateBy', { time: format.duration(now - shift.startAt) })
        : t('flags:noClockIn.title');
    }

    return [
      {
        ...{ id: 'client', title: t('fields:entity.clients'), width: 170 },
        text: ({ shift, visit }) => (shift ? words.served(shift) : visit.clientName),
        detail: ({ shift, visit }) => words.place(shift ?? visit),
      },
      {
        ...{ id: 'state', title: t('fields:name.status'), width: 135 },
        text: ({ state }) => t(`desk:today.state.${state}`),
        chip: ({ state }) => CHIPS[state],
        sortBy: ({ state }) => SHIFT_STATES.indexOf(state),
      },
      {
        ...{ id: 'worker', title: t('fields:name.workerName'), width: 140 },
        text: ({ shift, visit }) =>
          visit?.authorName ?? (shift.workerId ? words.worker(shift) : t('desk:today.noWorker')),
        color: ({ shift, visit }) => (visit || shift.workerId ? null : 'warning'),
        detail: ({ shift, visit }) =>
          visit && shift?.workerId && shift.workerId !== visit.userId
            ? t('desk:today.inPlaceOf', { name: words.worker(shift) })
            : null,
      },
      {
        ...{ id: 'time', title: t('fields:entity.shiftPlans'), width: 190 },
        text: planned,
        detail: progress,
        sortBy: ({ startAt }) => startAt,
      },
    ];
  }, [t, format, words, now, today]);
}

/** Today's shifts and how each stands. A row opens where the supervisor can act on it. */
export function ShiftBoard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, ...result } = useDayBoard();
  const filters = useMemo(
    () =>
      SHIFT_STATES.map((value) => ({
        value,
        label: t(`desk:today.state.${value}`),
        keeps: ({ state }) => state === value,
        always: !RARE_STATES.includes(value),
        tone: CHIPS[value].tone,
      })),
    [t],
  );

  function open({ shift, visit, alert }) {
    if (visit) navigation.navigate(routes.visit, { id: visit.id, day: visit.day });
    else if (alert?.status === 'open') navigation.navigate(routes.reviewItem, { ids: [alert.id] });
    else navigation.navigate(routes.shift, { shiftId: shift.id });
  }

  return (
    <Table
      asFigures
      columns={useColumns()}
      empty={{
        icon: SHIFTS_ICON,
        title: t('desk:today.empty.title'),
        message: t('desk:today.empty.message'),
        action: { title: t('desk:today.empty.action'), onPress: () => navigation.navigate(routes.schedule) },
      }}
      filters={filters}
      firstSort={{ id: 'state' }}
      label={t('desk:today.shifts')}
      result={result}
      rows={rows}
      onOpen={open}
    />
  );
}
