import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { teachingStepsOf } from '#domain/goals/teaching-steps.js';
import { Column } from '#src/components/layout/column.jsx';
import { Fold } from '#src/components/layout/fold.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';

// A longer list would push the trial buttons off a small screen, so it waits behind a button.
const SHORT_LIST = 4;

export function TeachingSteps({ goal }) {
  const { t } = useTranslation();
  const steps = teachingStepsOf(goal);

  if (steps.length === 0) return null;

  return (
    <Fold open={steps.length <= SHORT_LIST} title={t('goals:showSteps', { number: steps.length })}>
      <Column gap="xs">
        <Text color="muted" variant="label">
          {t('fields:name.teachingSteps')}
        </Text>
        {steps.map((step, index) => (
          <Row key={index} accessible align="flex-start">
            <Text tabular color="muted">{`${index + 1}.`}</Text>
            <Text style={styles.step}>{step}</Text>
          </Row>
        ))}
      </Column>
    </Fold>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
