import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { byWeek } from '#domain/shifts/my-week.js';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { ReminderNotice } from '#src/components/reminders/reminder-notice.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { MyShiftCard } from '#src/components/shifts/my-shift-card.jsx';
import { WeekNews } from '#src/components/shifts/week-news.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { useWeekOfShifts } from '#src/shifts/use-my-shifts.js';
import { useWeekNews } from '#src/shifts/use-week-news.js';

/** The user's shifts of the next two weeks, and the open shifts that she could take. */
export function MyWeekScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const week = useWeekOfShifts({ withOpen: true });
  const { news, markSeen } = useWeekNews(week);
  const newsById = keyBy(news, 'id');
  const [picked, pick] = useState();
  const [anyOpen, own] = partition(week.shifts, ({ state }) => state === 'open');
  const open = anyOpen.filter(({ endAt }) => endAt > now);
  const mine = own.filter(({ day, endAt }) => day >= today || endAt > now);
  const chosen = picked ?? (mine.length > 0 ? 'mine' : 'open');
  const showsOpen = chosen === 'open' && open.length > 0;
  const items = byWeek(showsOpen ? open : mine, today).flatMap((group) => [group, ...group.shifts]);

  const header = (
    <>
      <WeekNews action={{ title: t('myWeek:seen'), onPress: markSeen }} news={news} />
      {open.length > 0 ? (
        <Segmented
          label={t('myWeek:show')}
          options={[
            { value: 'mine', label: t('myWeek:mine') },
            { value: 'open', label: t('myWeek:open', { number: open.length }) },
          ]}
          value={chosen}
          onChange={pick}
        />
      ) : null}
    </>
  );

  return (
    <Screen scroll={false} title={t('myWeek:title')}>
      <RecordList
        data={items}
        empty={{ icon: 'calendar-week-outline', title: t('myWeek:empty.title'), message: t('myWeek:empty.message') }}
        footer={mine.length > 0 ? <ReminderNotice /> : null}
        header={news.length > 0 || open.length > 0 ? header : null}
        renderItem={({ item }) =>
          item.shifts ? (
            <WeekHeading group={item} withHours={week.complete ? !showsOpen : false} />
          ) : (
            <MyShiftCard
              news={newsById[item.id]}
              now={now}
              shift={item}
              onPress={() => navigation.navigate(routes.myShift, { shiftId: item.id })}
            />
          )
        }
        result={week}
      />
    </Screen>
  );
}

function WeekHeading({ group: { id, ms }, withHours }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row between wrap>
      <Text level={2} variant="heading">
        {t(`myWeek:group.${id}`)}
      </Text>
      {withHours && ms > 0 ? <Text color="muted">{format.duration(ms)}</Text> : null}
    </Row>
  );
}
