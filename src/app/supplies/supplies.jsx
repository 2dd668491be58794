import { useTranslation } from 'react-i18next';

import { orderState, versionAt } from '#domain/orders/order-versions.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { WhenDownloaded } from '#src/components/when-downloaded.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { orderLabel } from '#src/medications/dose-words.js';
import { routes } from '#src/navigation/routes.js';
import { lowLabel, SUPPLY_ICONS } from '#src/supplies/supply-words.js';
import { useSupplies } from '#src/supplies/use-supplies.js';

export function SuppliesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { agency, isSupervisor } = useAccount();
  const { clientId } = route.params;
  const { orders, supplies, ...result } = useSupplies(clientId);
  const uncounted = orders.filter(
    (order) => !order.countedIn && ['active', 'upcoming'].includes(orderState(order, now, agency.timezone)),
  );

  const detailOf = ({ order, counts, daysLeft }) =>
    joinWithDots([
      order.countingStopped && t('fields:name.countingStopped'),
      daysLeft != null && lowLabel(t, daysLeft),
      counts.length > 0 && t('supplies:lastCounted', { when: format.dateTime(counts.at(-1).at) }),
    ]);

  function list() {
    if (supplies.length === 0)
      return (
        <WhenDownloaded result={result}>
          <EmptyState
            icon={SUPPLY_ICONS.count}
            message={t('supplies:empty.message')}
            title={t('supplies:empty.title')}
          />
        </WhenDownloaded>
      );

    return (
      <RowGroup>
        {supplies.map((supply) => (
          <ListRow
            key={supply.order.id}
            detail={detailOf(supply)}
            icon={SUPPLY_ICONS.count}
            title={supply.name}
            onPress={() => navigation.navigate(routes.supply, { clientId, orderId: supply.order.id })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen subtitle={useClientName(clientId)} title={t('supplies:title')}>
      {list()}
      {isSupervisor && uncounted.length > 0 ? (
        <Section title={t('supplies:setUp.start')}>
          <RowGroup>
            {uncounted.map((order) => (
              <ListRow
                key={order.id}
                icon="plus"
                title={orderLabel(t, format, versionAt(order, now))}
                onPress={() => navigation.navigate(routes.countingEditor, { clientId, id: order.id })}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </Screen>
  );
}
