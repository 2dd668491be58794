import { useTranslation } from 'react-i18next';

import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';

/** Frames the fields of one hold limit or one row of a sliding scale. Without `onRemove` it cannot be removed. */
export function RuleCard({ title, onRemove, children }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Column aria-label={title} gap="md" role="group">
        <Row between>
          <Text variant="strong">{title}</Text>
          {onRemove ? <IconButton icon="close" label={`${t('common:remove')}: ${title}`} onPress={onRemove} /> : null}
        </Row>
        {children}
      </Column>
    </Card>
  );
}
