import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Avatar } from '#src/components/avatar.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

export const ClientCard = memo(function ClientCard({ client, programs, today }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(client);
  const navigation = useNavigation();
  const format = useFormat();
  const name = fullName(client);
  const detail = t('roster:ageAndNumber', { age: format.age(client.dob, today), number: client.recordNo });
  const names = client.programIds.map((id) => programs.get(id)?.name).filter(Boolean);
  // No caregiver sees such a client, and nobody can clock in for her.
  const noProgram = client.programIds.length === 0 && !client.archived && t('team:noProgram');

  return (
    <Card
      label={[name, detail, standing, noProgram, ...names]}
      onPress={() => navigation.navigate(routes.client, { clientId: client.id })}
    >
      <Row gap="md">
        <Avatar name={name} />
        <Column grow gap="xs">
          <Text variant="strong">{name}</Text>
          <Row between wrap gap="xs">
            <Text variant="detail">{detail}</Text>
            <SyncBadge record={client} />
          </Row>
          <Row wrap gap="xs">
            {noProgram ? <Chip label={noProgram} tone="warning" /> : null}
            {names.map((label) => (
              <Chip key={label} label={label} tone="primary" />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
