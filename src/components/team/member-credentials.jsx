import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';

import { credentialsOf } from '#domain/team/credentials.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Fold } from '#src/components/layout/fold.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

import { CredentialList } from './credential-list.jsx';

/** A member's credentials, for a supervisor to add to, renew and correct. */
export function MemberCredentials({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [renewed, current] = partition(credentialsOf(member, useToday()), { status: 'renewed' });
  const openEditor = (params) => navigation.navigate(routes.credentialEditor, { userId: member.id, ...params });
  const edit = ({ id }) => openEditor({ credentialId: id });

  // Typing a new date over the old one would lose what she held before, so renewing is a choice of its own.
  async function renewOrEdit(credential) {
    if (!credential.expiresOn) return edit(credential);

    const params = await confirm({
      title: credential.name,
      message: t('credentials:renewOrEdit'),
      choices: [
        { label: t('credentials:renew'), value: { renewsId: credential.id } },
        { label: t('credentials:correct'), value: { credentialId: credential.id } },
      ],
    });

    if (params) openEditor(params);
  }

  return (
    <Section title={t('credentials:title')}>
      {current.length === 0 ? <Text color="muted">{t('credentials:none')}</Text> : null}
      <AddBar title={t('credentials:add')} variant="outline" onPress={() => openEditor()} />
      <CredentialList credentials={current} onOpen={renewOrEdit} />
      {renewed.length > 0 ? (
        <Fold title={t('credentials:earlier', { count: renewed.length })}>
          <CredentialList credentials={renewed} onOpen={edit} />
        </Fold>
      ) : null}
    </Section>
  );
}
