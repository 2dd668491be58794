import { useTranslation } from 'react-i18next';

import { authorizationName } from '#domain/authorizations/authorizations.js';
import { AUTHORIZATION_ICON } from '#src/authorizations/authorization-words.js';
import { useOutlooks } from '#src/authorizations/use-outlooks.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { AuthorizationList } from '#src/components/authorizations/authorization-list.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

export function AuthorizationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clientId } = route.params;
  const { outlooks, ...result } = useOutlooks(clientId);
  const removed = useRecords('authorizations', { clientId, withRemoved: true }).records.filter(
    ({ deleted }) => deleted,
  );
  const edit = (id) => navigation.navigate(routes.authorizationEditor, { clientId, id });
  const isEmpty = !result.loading && outlooks.length === 0;
  const importAction = {
    title: t('authorizations:import'),
    variant: 'outline',
    onPress: () => navigation.navigate(routes.importFile),
  };

  return (
    <Screen subtitle={useClientName(clientId)} title={t('authorizations:title')}>
      {isSupervisor ? <AddBar title={t('authorizations:add')} onPress={() => edit()} /> : null}
      <AuthorizationList outlooks={outlooks} result={result} />
      {!result.complete && result.scheduleComplete ? <NotDownloaded downloading={result.downloading} /> : null}
      {isEmpty && result.complete ? (
        <EmptyState
          action={isSupervisor ? importAction : undefined}
          icon={AUTHORIZATION_ICON}
          message={t('authorizations:empty.message')}
          title={t('authorizations:empty.title')}
        />
      ) : null}
      {isSupervisor && removed.length > 0 ? (
        <Section title={t('authorizations:removal.list')}>
          <RowGroup>
            {removed.map((one) => (
              <ListRow key={one.id} detail={one.payer} title={authorizationName(one)} onPress={() => edit(one.id)} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </Screen>
  );
}
