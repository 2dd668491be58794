import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { protocolsOf } from '#domain/protocols/protocols.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

/** Leads to a client's protocols. A caregiver sees it only if there are some. */
export function ProtocolsRow({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSupervisor } = useAccount();
  const written = protocolsOf(useRecordsById('clients').get(clientId));

  return isSupervisor || written.length > 0 ? (
    <RowGroup>
      <ListRow
        detail={joinWithDots(written.map((name) => t(`protocols:name.${name}`))) || t('protocols:noSteps')}
        icon="format-list-numbered"
        title={t('protocols:title')}
        onPress={() => navigation.navigate(routes.protocols, { clientId })}
      />
    </RowGroup>
  ) : null;
}
