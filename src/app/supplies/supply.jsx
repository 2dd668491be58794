import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { LedgerCard } from '#src/components/supplies/ledger-card.jsx';
import { SupplySummary } from '#src/components/supplies/supply-summary.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';
import { SUPPLY_ICONS } from '#src/supplies/supply-words.js';
import { KEPT_DAYS, useSupply } from '#src/supplies/use-supplies.js';

const asLine = (record) => ({ id: record.id, type: record.entryType, at: record.at, record });

export function SupplyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clientId, orderId } = route.params;
  const clientName = useClientName(clientId);
  const [days, setDays] = useState(KEPT_DAYS);
  // A supervisor may be about to count, so she has to ask for the balance.
  const [showsBalance, setShowsBalance] = useState(false);
  const { supply, ...result } = useSupply({ clientId, orderId }, days);

  if (!supply) return <MissingRecord result={result} title={t('supplies:title')} />;

  const add = (entryType) => () => navigation.navigate(routes.supplyEditor, { clientId, orderId, entryType });
  const header = (
    <>
      <SupplySummary showsBalance={showsBalance} supply={supply} />
      {isSupervisor && !showsBalance ? (
        <Button title={t('supplies:balance.show')} variant="outline" onPress={() => setShowsBalance(true)} />
      ) : null}
      <RowGroup>
        {['received', 'wasted', 'witnessed', 'sentAway'].map((type) => (
          <ListRow key={type} icon={SUPPLY_ICONS[type]} title={t(`supplies:add.${type}`)} onPress={add(type)} />
        ))}
        {isSupervisor ? (
          <ListRow
            icon="tune-variant"
            title={t('supplies:setUp.title')}
            onPress={() => navigation.navigate(routes.countingEditor, { clientId, id: orderId })}
          />
        ) : null}
      </RowGroup>
    </>
  );

  return (
    <Screen
      footer={<Button icon={SUPPLY_ICONS.count} title={t('supplies:add.count')} onPress={add('count')} />}
      scroll={false}
      subtitle={clientName}
      title={supply.name}
    >
      <RecordList
        data={sortBy(unionBy(supply.lines, supply.entries.map(asLine), 'id'), 'at').reverse()}
        empty={{ icon: SUPPLY_ICONS.count, title: t('supplies:noLines.title'), message: t('supplies:noLines.message') }}
        header={header}
        renderItem={({ item }) => <LedgerCard line={item} showsBalance={showsBalance} supply={supply} />}
        result={result}
        onMore={() => setDays(days + 3 * KEPT_DAYS)}
      />
    </Screen>
  );
}
