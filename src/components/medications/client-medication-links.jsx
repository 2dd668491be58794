import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { SuppliesRow } from '#src/components/supplies/supplies-row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';

/** A client's imported orders that still need setting up, and links to her other medication screens. */
export function ClientMedicationLinks({ clientId, orders }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const navigation = useNavigation();
  const open = (route, params) => () => navigation.navigate(route, { clientId, ...params });
  const drafts = orders.filter(({ versions, archived }) => versions.length === 0 && !archived);
  const offersCounts = orders.some(({ countedIn, versions }) => countedIn || (isSupervisor && versions.length > 0));

  return (
    <>
      {drafts.length > 0 ? (
        <Section title={t('medications:client.drafts')}>
          <Text variant="detail">{t('medications:client.draftsHint')}</Text>
          <RowGroup>
            {drafts.map(({ id, source }) => (
              <ListRow
                key={id}
                detail={source.dosageText}
                title={source.drugName}
                onPress={isSupervisor ? open(routes.orderEditor, { id }) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      <RowGroup>
        <ListRow icon="clipboard-text-outline" title={t('medications:client.orders')} onPress={open(routes.orders)} />
        <ListRow
          icon="calendar-month-outline"
          title={t('medications:client.monthGrid')}
          onPress={open(routes.monthGrid)}
        />
        {offersCounts ? <SuppliesRow clientId={clientId} /> : null}
        <ListRow
          icon="pause-circle-outline"
          title={isSupervisor ? t('medications:client.hold') : t('medications:client.away')}
          onPress={open(routes.holdEditor)}
        />
      </RowGroup>
    </>
  );
}
