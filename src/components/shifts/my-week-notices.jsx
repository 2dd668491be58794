import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isUnheardCallOut } from '#domain/shifts/my-week.js';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';
import { useMyWeek } from '#src/shifts/use-my-shifts.js';
import { useWeekNews } from '#src/shifts/use-week-news.js';

import { UnheardCallOut } from './reply-notice.jsx';
import { WeekNews } from './week-news.jsx';

const MOST_ON_HOME = 2;

/** For Home: a call-out that the office has not had, and changes to the user's week. Usually it takes no room. */
export function MyWeekNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const week = useMyWeek();
  const { news, markSeen } = useWeekNews(week);
  const unheard = week.shifts.find((shift) => isUnheardCallOut(shift, now));
  // She can dismiss only what she has been shown.
  const action =
    news.length > MOST_ON_HOME
      ? { title: t('myWeek:seeAll'), onPress: () => navigation.navigate(routes.myWeek) }
      : { title: t('myWeek:seen'), onPress: markSeen };

  return (
    <>
      {unheard ? <UnheardCallOut shift={unheard} /> : null}
      <WeekNews action={action} most={MOST_ON_HOME} news={news} />
    </>
  );
}
