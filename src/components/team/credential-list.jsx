import { needsRenewal } from '#domain/team/credentials.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useCredentialWords } from '#src/team/use-credential-words.js';

/**
 * @param {object} props
 * @param {object[]} props.credentials As `credentialsOf` gives them.
 * @param {(credential: object) => void} [props.onOpen]
 */
export function CredentialList({ credentials, onOpen }) {
  const words = useCredentialWords();

  return credentials.map((credential) => {
    const warning = needsRenewal(credential) ? words.warning(credential) : null;
    const dates = words.dates(credential);

    return (
      <Card
        key={credential.id}
        label={[credential.name, warning?.label, dates]}
        onPress={onOpen ? () => onOpen(credential) : undefined}
      >
        <Row>
          <Column grow gap="xs">
            <Row between wrap gap="xs">
              <Text variant="strong">{credential.name}</Text>
              {warning ? <Chip {...warning} /> : null}
            </Row>
            <Text variant="detail">{dates}</Text>
          </Column>
          {onOpen ? <Icon name="chevron-right" /> : null}
        </Row>
      </Card>
    );
  });
}
