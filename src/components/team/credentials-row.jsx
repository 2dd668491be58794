import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { credentialsToRenew } from '#domain/team/credentials.js';
import { Icon } from '#src/components/icon.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useCredentialWords } from '#src/team/use-credential-words.js';
import { useTotals } from '#src/totals/use-totals.js';

/**
 * For Home: the credentials that have expired or soon will, which for a supervisor are the whole team's. It takes no room
 * while there are none.
 */
export function CredentialsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { namedWarning } = useCredentialWords();
  const today = useToday();
  const { user, isSupervisor } = useAccount();
  const team = useTotals('team').parts;
  const due = useMemo(() => {
    const ofMember = (member) => credentialsToRenew(member, today).map((credential) => ({ ...credential, member }));

    return sortBy((isSupervisor ? [...team.values()] : [user]).flatMap(ofMember), 'daysLeft');
  }, [isSupervisor, team, today, user]);

  if (due.length === 0) return null;

  const count = due.length;
  const [{ member }] = due;
  const { label, tone } = namedWarning(due[0]);
  const others = count > 1 && t('credentials:others', { count: count - 1 });

  function open() {
    if (!isSupervisor) navigation.navigate(routes.settings);
    else if (due.every((one) => one.member === member)) navigation.navigate(routes.teamMember, { id: member.id });
    else navigation.navigate(routes.team);
  }

  return (
    <RowGroup>
      <ListRow
        detail={joinWithDots([isSupervisor && member.displayName, label, others])}
        left={<Icon color={tone} name="certificate-outline" />}
        title={isSupervisor ? t('credentials:toRenew', { count }) : t('credentials:renewYours', { count })}
        onPress={open}
      />
    </RowGroup>
  );
}
