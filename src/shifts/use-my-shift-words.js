import { useTranslation } from 'react-i18next';

import { isUnheardCallOut } from '#domain/shifts/my-week.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { useCancellationWords } from './use-cancellation-words.js';
import { useShiftWords } from './use-shift-words.js';

const CHIPS = {
  worked: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'neutral' },
  calledOut: { icon: 'account-off-outline', tone: 'warning' },
  unheard: { icon: 'phone-alert-outline', tone: 'danger' },
  open: { icon: 'account-plus-outline', tone: 'primary' },
  offered: { icon: 'cellphone-check', tone: 'warning' },
  notHers: { icon: 'account-switch-outline', tone: 'neutral' },
};

/** `useShiftWords`, with the words for a shift as its worker sees it. */
export function useMyShiftWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const words = useShiftWords();
  const cancellation = useCancellationWords();
  const locations = useRecordsById('locations');
  const when = (shift) => `${format.nearDay(shift.day, today)}, ${words.times(shift)}`;

  return {
    ...words,
    when,
    line: (shift) => joinWithDots([when(shift), words.served(shift)]),

    street({ locationId }) {
      const location = locations.get(locationId);

      return location?.address || location?.label;
    },

    /** A Chip's props, or null for a shift that she is simply to work. */
    chip(shift, now) {
      const name = isUnheardCallOut(shift, now) ? 'unheard' : shift.state;

      if (name === 'cancelled' && shift.movedTo) {
        const label = shift.movedFromHer ? t('myWeek:movedFromYou') : cancellation(shift);

        return { icon: 'calendar-arrow-right', tone: 'neutral', label };
      }

      return CHIPS[name] ? { ...CHIPS[name], label: t(`myWeek:state.${name}`) } : null;
    },

    /** The heading of one WeekNews. */
    news({ kind, outcome, movedTo }) {
      if (movedTo) return cancellation({ movedTo });

      return outcome ? t(`myWeek:outcome.${outcome}`) : t(`myWeek:news.${kind}`);
    },
  };
}
