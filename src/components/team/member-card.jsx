import { useTranslation } from 'react-i18next';

import { isSupervisor } from '#domain/records/access.js';
import { credentialsToRenew } from '#domain/team/credentials.js';
import { hasNoName } from '#domain/team/identity.js';
import { membershipOf } from '#domain/team/team.js';
import { useCredentialWords } from '#src/team/use-credential-words.js';

import { Avatar } from '../avatar.jsx';
import { Card } from '../card.jsx';
import { Chip } from '../chip.jsx';
import { Icon } from '../icon.jsx';
import { Column } from '../layout/column.jsx';
import { Row } from '../layout/row.jsx';
import { Text } from '../text.jsx';

function chipsFor(member, programs, t) {
  const membership = membershipOf(member);

  if (membership === 'waiting') return [{ label: t('team:membership.waiting'), tone: 'warning' }];
  if (membership === 'deactivated') return [{ label: t('team:membership.deactivated') }];

  return [
    ...member.programIds.map((id) => programs.has(id) && { label: programs.get(id).name, tone: 'primary' }),
    member.programIds.length === 0 && !isSupervisor(member) && { label: t('team:noProgram'), tone: 'warning' },
    member.noGpsAllowed && { label: t('fields:name.noGpsAllowed') },
  ].filter(Boolean);
}

export function MemberCard({ member, programs, today, isMe, onPress }) {
  const { t } = useTranslation();
  const { namedWarning } = useCredentialWords();
  const chips = [...credentialsToRenew(member, today).map(namedWarning), ...chipsFor(member, programs, t)];
  const roleName = t(`fields:value.${member.role}`);
  const role = isMe ? t('team:you', { role: roleName }) : roleName;
  const aboutNewcomer = hasNoName(member) ? t('team:noName') : member.email;
  const detail = member.approved ? role : aboutNewcomer;

  return (
    <Card label={[member.displayName, detail, ...chips.map(({ label }) => label)]} onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.displayName} />
        <Column grow gap="xs">
          <Text variant="strong">{member.displayName}</Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {chips.length > 0 ? (
            <Row wrap gap="xs">
              {chips.map((chip, index) => (
                <Chip key={index} {...chip} />
              ))}
            </Row>
          ) : null}
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
