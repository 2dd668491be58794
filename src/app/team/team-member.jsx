import { useTranslation } from 'react-i18next';

import { membershipOf } from '#domain/team/team.js';
import { CallButton } from '#src/components/call-button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { ScheduleRow } from '#src/components/shifts/schedule-row.jsx';
import { MemberCredentials } from '#src/components/team/member-credentials.jsx';
import { MemberSignIn } from '#src/components/team/member-sign-in.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useFieldWords } from '#src/records/use-field-words.js';
import { useShiftsLeft } from '#src/shifts/use-shifts-left.js';

const SHOWN_FIELDS = ['phone', 'employeeNo', 'programIds', 'noGpsAllowed'];

export function TeamMemberScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { labels, describe } = useFieldWords();
  const result = useRecord('users', params);
  const member = result.record;
  const withShiftsLeft = useShiftsLeft('workerId', member?.id);
  const edit = () => navigation.navigate(routes.memberEditor, params);

  if (!member) return <MissingRecord result={result} title={t('fields:entity.users')} />;

  const isDeactivated = membershipOf(member) === 'deactivated';

  return (
    <Screen
      actions={isDeactivated ? [] : [{ icon: 'pencil-outline', label: t('common:edit'), onPress: edit }]}
      footer={member.phone ? <CallButton number={member.phone} variant="primary" /> : null}
      subtitle={t(`fields:value.${member.role}`)}
      title={member.displayName}
    >
      {isDeactivated ? (
        <Notice
          action={{ title: t('team:action.reactivate'), onPress: edit }}
          message={withShiftsLeft(t('team:about.deactivated'))}
          title={t('team:membership.deactivated')}
        />
      ) : null}
      <RowGroup>
        {SHOWN_FIELDS.map((field) => (
          <ValueRow key={field} label={labels[field]} value={describe(field, member[field])} />
        ))}
      </RowGroup>
      <ScheduleRow workerId={member.id} />
      <MemberCredentials member={member} />
      <Section title={t('fields:name.signIn')}>
        <MemberSignIn member={member} />
      </Section>
    </Screen>
  );
}
