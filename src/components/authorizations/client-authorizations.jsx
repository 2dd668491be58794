import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { coversDay } from '#domain/authorizations/authorizations.js';
import { AUTHORIZATION_ICON } from '#src/authorizations/authorization-words.js';
import { useOutlooks } from '#src/authorizations/use-outlooks.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

import { AuthorizationList } from './authorization-list.jsx';

/** On a client's profile, today's authorizations and the way to all of them. A caregiver sees only what there is. */
export function ClientAuthorizations({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isSupervisor } = useAccount();
  const { outlooks, ...result } = useOutlooks(clientId);
  const current = outlooks.filter(({ authorization }) => coversDay(authorization, today));

  return (
    <>
      <AuthorizationList outlooks={current} result={result} />
      {isSupervisor || outlooks.length > current.length ? (
        <RowGroup>
          <ListRow
            detail={outlooks.length > 0 && current.length === 0 ? t('authorizations:noneToday') : undefined}
            icon={AUTHORIZATION_ICON}
            title={t('authorizations:title')}
            onPress={() => navigation.navigate(routes.authorizations, { clientId })}
          />
        </RowGroup>
      ) : null}
    </>
  );
}
