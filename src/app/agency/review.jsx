import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FilterChips } from '#src/components/filter-chips.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useRecordTitle } from '#src/components/records/use-record-title.js';
import { ReviewCard } from '#src/components/review/review-card.jsx';
import { useReviewItems } from '#src/hooks/use-review-items.js';
import { routes } from '#src/navigation/routes.js';
import { lookForMissedDoses } from '#src/store/review.js';

const TOPICS = {
  visits: 'time',
  timeRequests: 'time',
  medAdmins: 'medication',
  medOrders: 'medication',
  omissions: 'medication',
};

const topicOf = ({ entity }) => TOPICS[entity] ?? 'other';

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const items = useReviewItems();
  const titleOf = useRecordTitle();
  const [topic, setTopic] = useState('all');
  const count = items.records.length;
  const options = ['all', 'medication', 'time', 'other'].map((value) => ({ value, label: t(`review:topic.${value}`) }));

  useEffect(() => {
    dispatch(lookForMissedDoses());
  }, [dispatch]);

  return (
    <Screen scroll={false} subtitle={count > 0 ? t('review:count', { count }) : undefined} title={t('review:title')}>
      <RecordList
        data={items.records.filter((item) => topic === 'all' || topicOf(item) === topic)}
        empty={{ icon: 'check-all', title: t('review:empty.title'), message: t('review:empty.message') }}
        header={
          count > 0 ? (
            <FilterChips label={t('review:topics')} options={options} value={topic} onChange={setTopic} />
          ) : null
        }
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            title={titleOf(item.entity, item.record)}
            onPress={() => navigation.navigate(routes.reviewItem, { id: item.id })}
          />
        )}
        result={items}
      />
    </Screen>
  );
}
