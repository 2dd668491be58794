import map from 'lodash/map.js';
import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { DecisionCard } from '#src/components/standing/decision-card.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useRecords } from '#src/hooks/use-records.js';
import { markDecisionsSeen } from '#src/standing/own-work.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

export function DecisionsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const result = useRecords('decisions', { userId: useAccount().user.id });
  const unseenIds = map(useOwnWork().unseen, 'id');
  const markAll = useAction(() => dispatch(markDecisionsSeen(unseenIds)));

  return (
    <Screen
      footer={
        unseenIds.length > 0 ? <Button icon="check-all" title={t('standing:markAll')} onPress={markAll.run} /> : null
      }
      scroll={false}
      title={t('standing:title')}
    >
      <RecordList
        data={orderBy(result.records, 'createdAt', 'desc')}
        empty={{ icon: 'account-check-outline', title: t('standing:none.title'), message: t('standing:none.message') }}
        renderItem={({ item }) => <DecisionCard decision={item} unseen={unseenIds.includes(item.id)} />}
        result={result}
      />
    </Screen>
  );
}
