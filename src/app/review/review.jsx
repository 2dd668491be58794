import map from 'lodash/map.js';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { eventsOnTopic, isRoutineEvent, REVIEW_TOPICS } from '#domain/review/review-events.js';
import { Button } from '#src/components/button.jsx';
import { FilterChips } from '#src/components/filter-chips.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { ReminderNotice } from '#src/components/reminders/reminder-notice.jsx';
import { ReviewCard } from '#src/components/review/review-card.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { routes } from '#src/navigation/routes.js';
import { lookForMissedDoses } from '#src/review/review-thunks.js';
import { useItemWords } from '#src/review/use-item-words.js';
import { useNoteSeen } from '#src/review/use-note-seen.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

export function ReviewScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const events = useReviewEvents();
  const wordsOf = useItemWords();
  const format = useFormat();
  const { online, error, lastSyncAt } = useSyncStatus();
  const topic = REVIEW_TOPICS.includes(params?.topic) ? params.topic : 'all';
  const setTopic = (chosen) => navigation.setParams({ topic: chosen });
  const count = events.records.length;
  const shown = useMemo(() => eventsOnTopic(events.records, topic), [events.records, topic]);
  const routineCount = shown.filter(isRoutineEvent).length;
  const options = REVIEW_TOPICS.map((value) => ({ value, label: t(`review:topic.${value}`) }));
  const none = {
    icon: 'check-all',
    title: t('review:empty.title'),
    message:
      lastSyncAt && (!online || error)
        ? t('review:empty.asOf', { time: format.dateTime(lastSyncAt) })
        : t('review:empty.message'),
  };
  const noneOnTopic = {
    icon: 'filter-outline',
    title: t('review:empty.topic', { topic: t(`review:topic.${topic}`) }),
    message: t('review:empty.elsewhere', { count }),
    action: { title: t('review:empty.showAll'), variant: 'outline', onPress: () => setTopic('all') },
  };
  const clear = (
    <Button
      icon="check-all"
      title={t('review:routine.open', { total: routineCount })}
      variant="outline"
      onPress={() => navigation.navigate(routes.reviewRoutine, { topic })}
    />
  );

  useNoteSeen(shown);
  useEffect(() => {
    dispatch(lookForMissedDoses());
  }, [dispatch]);

  return (
    <Screen
      footer={routineCount > 1 ? clear : null}
      scroll={false}
      subtitle={count > 0 ? t('review:count', { count }) : undefined}
      title={t('review:title')}
    >
      <RecordList
        data={shown}
        empty={count > 0 ? noneOnTopic : none}
        footer={<ReminderNotice blocked={t('review:notification.blocked')} />}
        header={
          count > 0 ? (
            <FilterChips label={t('review:topics')} options={options} value={topic} onChange={setTopic} />
          ) : null
        }
        isOpen={({ items }, { ids }) => items.some(({ id }) => ids?.includes(id))}
        renderItem={({ item: event }) => (
          <ReviewCard
            event={event}
            words={wordsOf(event.items)}
            onPress={() => navigation.navigate(routes.reviewItem, { ids: map(event.items, 'id') })}
          />
        )}
        result={events}
      />
    </Screen>
  );
}
