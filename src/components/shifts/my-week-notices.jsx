import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HOUR } from '#domain/calendar/days.js';
import { isUnheardCallOut } from '#domain/shifts/my-week.js';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';
import { useMyWeek } from '#src/shifts/use-my-shifts.js';
import { useWeekNews } from '#src/shifts/use-week-news.js';

import { UnheardCallOut } from './reply-notice.jsx';
import { WeekNews } from './week-news.jsx';

const MOST_ON_HOME = 2;
const SHORT_NOTICE = 24 * HOUR;

/**
 * Home draws this twice, and usually it takes no room. The `pressing` one goes above the next visit: a call-out that the office has
 * not had, and the changes to the user's week if one is at short notice or answers her offer. The other has the changes when all
 * of them can wait.
 */
export function MyWeekNotices({ pressing = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const week = useMyWeek();
  const { news, markSeen } = useWeekNews(week);
  const unheard = pressing && week.shifts.find((shift) => isUnheardCallOut(shift, now));
  const cannotWait = news.some(({ kind, shift }) => kind === 'answered' || shift.startAt < now + SHORT_NOTICE);
  // She can dismiss only what she has been shown.
  const action =
    news.length > MOST_ON_HOME
      ? { title: t('myWeek:seeAll'), onPress: () => navigation.navigate(routes.myWeek) }
      : { title: t('myWeek:seen'), onPress: markSeen };

  return (
    <>
      {unheard ? <UnheardCallOut shift={unheard} /> : null}
      {cannotWait === pressing ? <WeekNews action={action} most={MOST_ON_HOME} news={news} /> : null}
    </>
  );
}
