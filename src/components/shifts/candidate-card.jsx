import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { CallButton } from '#src/components/call-button.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useWarningWords } from '#src/shifts/use-warning-words.js';

/** A worker who could take a shift, with a way to phone her first. */
export function CandidateCard({ candidate, onChoose }) {
  const { t } = useTranslation();
  const words = useWarningWords();
  const { displayName: name, phone } = candidate.worker;

  return (
    <Card>
      <Column gap="sm">
        <Row align="flex-start">
          <Column grow gap="xs">
            <Text variant="strong">{name}</Text>
            <Text variant="detail">{words.candidate(candidate)}</Text>
          </Column>
          <CallButton iconOnly name={name} number={phone} />
        </Row>
        {candidate.warnings.length > 0 ? (
          <Row wrap gap="xs">
            {uniq(candidate.warnings.map(words.label)).map((label) => (
              <Chip key={label} icon="alert-outline" label={label} tone="warning" />
            ))}
          </Row>
        ) : null}
        <Button
          compact
          label={t('shifts:cover.giveTo', { name })}
          title={t('shifts:cover.give')}
          variant="outline"
          onPress={onChoose}
        />
      </Column>
    </Card>
  );
}
