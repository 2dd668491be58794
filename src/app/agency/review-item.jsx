import { useTranslation } from 'react-i18next';

import { flagsOf } from '#domain/review.js';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { useOpenRecord } from '#src/components/records/use-open-record.js';
import { useRecordTitle } from '#src/components/records/use-record-title.js';
import { useReviewSummary } from '#src/components/review/review-card.jsx';
import { ReviewDecisions } from '#src/components/review/review-decisions.jsx';
import { ReviewEvidence } from '#src/components/review/review-evidence.jsx';
import { Text } from '#src/components/text.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { useReviewItems } from '#src/hooks/use-review-items.js';
import { routes } from '#src/navigation/routes.js';

export function ReviewItemScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const item = useReviewItems().records.find(({ id }) => id === params.id);

  if (item) return <OpenItem item={item} navigation={navigation} />;

  return (
    <Screen title={t('review:title')}>
      <EmptyState
        action={{ title: t('review:item.back'), onPress: navigation.goBack }}
        icon="check-all"
        title={t('review:item.settled')}
      />
    </Screen>
  );
}

function OpenItem({ item, navigation }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const titleOf = useRecordTitle();
  const { entity, recordId: id, day, clientId } = item;
  const { record: stored } = useRecord(entity, { id, day, clientId });
  const record = stored ?? item.record;
  const { byline, voided } = useReviewSummary(item);
  const exists = Boolean(stored) || !item.changes?.id;
  const correct = {
    icon: 'clock-edit-outline',
    title: t('review:item.correct'),
    onPress: () => navigation.navigate(routes.timeCorrection, { id, day }),
  };
  const openRecord = () =>
    item.slot
      ? navigation.navigate(routes.administration, { clientId, orderId: id, slotId: item.slot.id, day })
      : open(entity, record);
  const leave = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen
      footer={item.collection ? <ReviewDecisions item={item} onDecided={leave} /> : <Button {...correct} />}
      title={t('review:title')}
    >
      <Column gap="xs">
        <Text level={2} variant="heading">
          {titleOf(entity, record)}
        </Text>
        <Text variant="detail">{byline}</Text>
      </Column>
      <FlagList flags={flagsOf(item)} />
      {voided ? <Notice icon="cancel" message={voided} tone="neutral" /> : null}
      <ReviewEvidence item={item} record={record} />
      {entity === 'visits' && exists && item.collection ? <Button {...correct} variant="outline" /> : null}
      {exists ? <Button title={t('review:item.open')} variant="outline" onPress={openRecord} /> : null}
    </Screen>
  );
}
