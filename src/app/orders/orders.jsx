import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { orderLikeDraft } from '#domain/drugs/same-drug.js';
import { orderState } from '#domain/orders/order-versions.js';
import { foldName } from '#domain/typing/fold-text.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { OrderCard } from '#src/components/orders/order-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useCheckedOrders } from '#src/drugs/use-checked-orders.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useDoseTime } from '#src/medications/use-dose-time.js';
import { routes } from '#src/navigation/routes.js';

const STATES = ['draft', 'active', 'upcoming', 'ended', 'stopped', 'archived'];

export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { agency, isSupervisor } = useAccount();
  const { timezone } = agency;
  const result = useRecords('medOrders', { clientId });
  const { orders } = useCheckedOrders(result.records, useRecord('clients', { id: clientId }).record);
  const now = useDoseTime({ orders });
  const edit = (id) => () => navigation.navigate(routes.orderEditor, { clientId, id });
  const rows = sortBy(
    orders.map((order) => ({
      id: order.id,
      order,
      alike: order.versions.length === 0 ? orderLikeDraft(order, orders, now, dayOf(now, timezone)) : null,
      state: order.archived ? 'archived' : orderState(order, now, timezone),
    })),
    ({ state }) => STATES.indexOf(state),
    ({ order }) => foldName((order.versions.at(-1) ?? order.source).drugName),
  );

  return (
    <Screen scroll={false} subtitle={useClientName(clientId)} title={t('medications:client.orders')}>
      <RecordList
        data={rows}
        empty={{ icon: 'pill', title: t('orders:list.empty'), message: t('orders:list.emptyHint') }}
        header={isSupervisor ? <AddBar title={t('medications:client.addOrder')} onPress={edit()} /> : null}
        renderItem={({ item: { id, order, alike, state } }) => (
          <OrderCard
            alike={alike}
            now={now}
            order={order}
            state={state}
            onPress={isSupervisor ? edit(id) : undefined}
          />
        )}
        result={result}
      />
    </Screen>
  );
}
