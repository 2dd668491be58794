import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients.js';
import { Avatar } from '#src/components/avatar.jsx';
import { Allergies } from '#src/components/clients/allergies.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** Says whose doses follow. */
export function ClientHeading({ client }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row gap="md">
      <Avatar name={fullName(client)} />
      <Column grow gap="xs">
        <Text variant="strong">
          {fullName(client)}
          <Text variant="detail">{`  ${t('medications:born', { date: format.date(client.dob) }).replaceAll(' ', '\u00a0')}`}</Text>
        </Text>
        <Allergies client={client} />
      </Column>
    </Row>
  );
}
