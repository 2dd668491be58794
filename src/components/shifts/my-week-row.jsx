import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { nextShift } from '#domain/shifts/my-week.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useWeekOfShifts } from '#src/shifts/use-my-shifts.js';

/** Opens My week. It takes no room for a worker who has no shifts and none to take. `shown` is a shift that is already on screen. */
export function MyWeekRow({ shown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const now = useNow();
  const { shifts } = useWeekOfShifts({ withOpen: true });
  const next = nextShift(
    shifts.filter(({ id }) => id !== shown?.id),
    now,
  );
  const open = shifts.filter(({ state, endAt }) => state === 'open' && endAt > now).length;

  if (shifts.length === 0) return null;

  return (
    <RowGroup>
      <ListRow
        detail={joinWithDots([
          next &&
            t(shown ? 'myWeek:then' : 'myWeek:next', {
              day: format.nearDay(next.day, today),
              time: format.time(next.startAt),
            }),
          open > 0 && t('myWeek:openCount', { count: open }),
        ])}
        icon="calendar-week-outline"
        title={t('myWeek:title')}
        onPress={() => navigation.navigate(routes.myWeek)}
      />
    </RowGroup>
  );
}
