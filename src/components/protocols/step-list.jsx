import { useTranslation } from 'react-i18next';

import { stepText } from '#domain/protocols/protocols.js';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { minuteLabel } from '#src/protocols/protocol-words.js';

import { StepMedication } from './step-medication.jsx';

/**
 * A protocol's steps, each with the medication that it offers.
 *
 * @param {object} props
 * @param {object[]} props.steps All of the protocol's steps.
 * @param {object[]} [props.shown] Those to draw.
 * @param {object} props.records What useProtocolDoses gave.
 * @param {boolean} [props.urgent] Draws them large, as the steps to do now.
 */
export function StepList({ steps, shown = steps, records, urgent }) {
  const { t, i18n } = useTranslation();

  return shown.map((step) => {
    const number = steps.indexOf(step) + 1;
    const when = step.minute == null ? t('protocols:step', { number }) : minuteLabel(t, step.minute);

    return (
      <Column key={number} gap="sm">
        <Card tone={urgent ? 'danger' : undefined}>
          <Text color={urgent ? 'danger' : 'muted'} variant="label">
            {urgent ? t('protocols:timer.now', { minute: step.minute }) : when}
          </Text>
          <Text variant={urgent ? 'heading' : 'body'}>{stepText(step, i18n.resolvedLanguage)}</Text>
        </Card>
        <StepMedication records={records} step={step} steps={steps} />
      </Column>
    );
  });
}
