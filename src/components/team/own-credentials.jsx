import { useTranslation } from 'react-i18next';

import { credentialsOf, needsRenewal } from '#domain/team/credentials.js';
import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';

import { CredentialList } from './credential-list.jsx';

/** The signed-in worker's credentials. It takes no room if she has none. */
export function OwnCredentials() {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const current = credentialsOf(user, useToday()).filter(({ status }) => status !== 'renewed');

  return current.length === 0 ? null : (
    <Section title={t('credentials:yours')}>
      <CredentialList credentials={current} />
      {current.some(needsRenewal) && !isSupervisor ? (
        <Text variant="detail">{t('credentials:tellSupervisor')}</Text>
      ) : null}
    </Section>
  );
}
