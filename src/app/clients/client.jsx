import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { ClientFacts } from '#src/components/clients/client-facts.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { ProfileTabs } from '#src/navigation/tabs.jsx';

export function ClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clientId } = route.params;
  const result = useRecord('clients', { id: clientId });
  const openAbout = () => navigation.navigate(routes.about, { clientId });

  if (!result.record) return <MissingRecord result={result} title={t('fields:entity.clients')} />;

  return (
    <Screen
      actions={[
        {
          icon: 'heart-pulse',
          label: t('readings:title'),
          onPress: () => navigation.navigate(routes.readings, { clientId }),
        },
        {
          icon: 'information-outline',
          label: t('about:title'),
          onPress: openAbout,
        },
        isSupervisor && {
          icon: 'pencil-outline',
          label: t('roster:client.edit'),
          onPress: () => navigation.navigate(routes.clientEditor, { id: clientId }),
        },
      ]}
      headerContent={<ClientFacts client={result.record} onSeeAll={openAbout} />}
      scroll={false}
      title={fullName(result.record)}
    >
      <ProfileTabs clientId={clientId} />
    </Screen>
  );
}
