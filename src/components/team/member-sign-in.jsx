import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { isSupervisor } from '#domain/records/access.js';
import { hasNoName, mayLink, mayLinkFrom, signInLabel, workerIdOf } from '#domain/team/identity.js';
import { membershipOf } from '#domain/team/team.js';
import { foldName } from '#domain/typing/fold-text.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { linkMember } from '#src/team/team-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** What the agency's sign-in server says of a member. A newcomer can be linked from here, and a link can be undone. */
export function MemberSignIn({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const signIn = signInLabel(member);
  const workerId = workerIdOf(member);

  return (
    <Card>
      <Fact
        label={member.email ? t('team:signIn.email') : t('team:signIn.account')}
        value={signIn ?? (member.active && isSupervisor(member) ? t('team:signIn.none') : t('fields:none'))}
      />
      {member.approved && workerId !== signIn ? <Fact label={t('team:signIn.workerId')} value={workerId} /> : null}
      {hasNoName(member) ? <Text color="warning">{t('team:signIn.noName')}</Text> : null}
      {membershipOf(member) === 'waiting' ? <NewcomerWarnings newcomer={member} /> : null}
      {mayLinkFrom(user, member) ? (
        <Button
          compact
          icon="link-variant"
          title={t('team:link.open')}
          variant="outline"
          onPress={() => navigation.navigate(routes.linkSignIn, { id: member.id })}
        />
      ) : null}
      {member.link ? <LastLink member={member} /> : null}
    </Card>
  );
}

function Fact({ label, value }) {
  return (
    <Column accessible gap="xs">
      <Text variant="detail">{label}</Text>
      <Text>{value}</Text>
    </Column>
  );
}

function NewcomerWarnings({ newcomer: { displayName, email, fhirUser, namedSelf } }) {
  const { t } = useTranslation();
  const looksAlike = (member) =>
    foldName(member.displayName) === foldName(displayName) ||
    (email && member.email === email) ||
    (fhirUser && member.fhirUser === fhirUser);
  const alike = useRecords('users').records.find((member) => member.approved && looksAlike(member));

  return (
    <>
      {namedSelf ? <Text color="warning">{t('team:signIn.namedSelf')}</Text> : null}
      {alike ? <Text color="warning">{t('team:signIn.alike', { name: alike.displayName })}</Text> : null}
    </>
  );
}

function LastLink({ member }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const format = useFormat();
  const { user } = useAccount();
  const { at, by, former, requestId } = member.link;
  const words = { name: member.displayName, signIn: signInLabel(member), former: signInLabel(former) };

  const undo = useAction(async () => {
    const agreed = await confirm({
      title: t('team:unlink.question'),
      message: t('team:unlink.effect', words),
      confirmLabel: t('common:undo'),
      danger: true,
    });

    if (!agreed) return;
    await dispatch(linkMember({ action: 'unlink', id: member.id, requestId }));
    toast(t('team:unlink.done'));
  });

  return (
    <>
      <Text variant="detail">{t('team:signIn.linked', { ...words, by, time: format.dateTime(at) })}</Text>
      {mayLink(user, member) ? (
        <Button compact busy={undo.busy} title={t('team:unlink.action')} variant="outline" onPress={undo.run} />
      ) : null}
    </>
  );
}
