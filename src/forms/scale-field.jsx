import { makeStyles } from '@rneui/themed';
import range from 'lodash/range.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';

import { useField } from './use-field.js';

const STEPS_IN_A_LINE = 6;

/**
 * A field whose value is a whole number on a scale, or null. An `optional` one can be cleared, because "not asked" is
 * not the same as 0.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {number} props.min
 * @param {number} props.max
 */
export const ScaleField = memo(function ScaleField({ min, max, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { value, change, frame } = useField(props);
  const steps = range(min, max + 1);

  return (
    <FieldFrame {...frame}>
      <Row wrap aria-label={props.label} role="radiogroup">
        {steps.map((step) => (
          <ChoiceChip
            key={step}
            chosen={step === value}
            label={step}
            shape="square"
            style={[styles.step, steps.length <= STEPS_IN_A_LINE && styles.wide]}
            onPress={() => change(step)}
          />
        ))}
        {props.optional && value != null ? (
          <IconButton
            icon="backspace-outline"
            label={t('common:form.clearField', { label: props.label })}
            onPress={() => change(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
});

const useStyles = makeStyles(({ sizes }) => ({
  step: { flexBasis: '14.3%', minWidth: sizes.target },
  wide: { flexGrow: 1 },
}));
