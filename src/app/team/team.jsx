import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { credentialsToRenew } from '#domain/team/credentials.js';
import { membershipOf } from '#domain/team/team.js';
import { foldName } from '#domain/typing/fold-text.js';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { MemberCard } from '#src/components/team/member-card.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

const LISTED = ['waiting', 'active', 'deactivated'];

const rank = (member) => LISTED.indexOf(membershipOf(member));
const nameOf = (member) => foldName(member.displayName);

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const { agency, user } = useAccount();
  const result = useRecords('users');
  const programs = useRecordsById('programs');
  const today = useToday();
  const sorted = useMemo(() => {
    const isUpToDate = (member) => credentialsToRenew(member, today).length === 0;

    return sortBy(result.records, rank, isUpToDate, nameOf);
  }, [result.records, today]);
  const [search, setSearch] = useState('');
  const found = sorted.filter((member) => rank(member) >= 0 && nameOf(member).includes(foldName(search)));

  return (
    <Screen scroll={false} title={t('team:title')}>
      <RecordList
        data={found}
        empty={{ icon: 'account-search-outline', title: t('common:noMatches') }}
        footer={
          <Notice
            icon="account-plus-outline"
            message={t('team:invite.message', { code: agency.code })}
            title={t('team:invite.title')}
          />
        }
        header={<SearchBox label={t('team:search')} value={search} onChange={setSearch} />}
        isOpen={(member, { id }) => member.id === id}
        renderItem={({ item }) => (
          <MemberCard
            isMe={item.id === user.id}
            member={item}
            programs={programs}
            today={today}
            onPress={() =>
              navigation.navigate(item.approved ? routes.teamMember : routes.memberEditor, { id: item.id })
            }
          />
        )}
        result={result}
      />
    </Screen>
  );
}
