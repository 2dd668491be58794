import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BILLING_PAGE_SIZE, readSettlements } from '#src/billing/billing-thunks.js';
import { problemsLabel } from '#src/billing/billing-words.js';
import { visitScreen } from '#src/billing/fix-screens.js';
import { useFindingActions } from '#src/billing/use-finding-actions.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { PageFailure } from './page-failure.jsx';

/** The visits that were settled with a reason, newest first. `reload` reads the daily audit again. */
export function SettledList({ reload, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const settlements = useServerPages(readSettlements, null, BILLING_PAGE_SIZE);
  const { undo } = useFindingActions(() => [reload(), settlements.reload()]);

  function renderSettlement({ item }) {
    const title = joinWithDots([item.clientName, format.day(item.day)]);
    const lines = [
      joinWithDots([t(`billing:settled.${item.outcome}`), problemsLabel(t, item.problems)]),
      item.reason,
      joinWithDots([item.authorName, format.dateTime(item.at)]),
    ];

    return (
      <RowGroup>
        <ListRow detail={lines.join('\n')} title={title} onPress={() => navigation.navigate(...visitScreen(item))} />
        <Button
          compact
          label={`${t('common:undo')}, ${title}`}
          title={t('common:undo')}
          variant="clear"
          onPress={() => undo(item)}
        />
      </RowGroup>
    );
  }

  return (
    <RecordList
      empty={
        settlements.failed ? null : { title: t('billing:noneSettled.title'), message: t('billing:noneSettled.message') }
      }
      footer={<PageFailure pages={settlements} />}
      header={header}
      renderItem={renderSettlement}
      result={settlements}
      onMore={settlements.more ? settlements.loadMore : undefined}
    />
  );
}
