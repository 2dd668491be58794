import { makeStyles } from '@rneui/themed';
import xor from 'lodash/xor.js';

import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Segmented } from '#src/components/segmented.jsx';

import { useField } from './use-field.js';

/**
 * A field whose options are all in view, as chips. Its value is the chosen option's, and a second tap clears an
 * `optional` one.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {{ value: *, label: string, icon?: string }[]} props.options
 * @param {boolean} [props.multiple] Makes the value a list of those chosen.
 * @param {boolean} [props.segmented] Shows two to four short options as one bar.
 */
export function ChoiceField({ options, multiple, segmented, ...props }) {
  const styles = useStyles();
  const { value, change, frame } = useField(props);
  const isChosen = (choice) => (multiple ? (value ?? []).includes(choice) : choice === value);

  function choose(choice) {
    if (multiple) change(xor(value ?? [], [choice]));
    else change(props.optional && choice === value ? null : choice);
  }

  return (
    <FieldFrame {...frame}>
      {segmented ? (
        <Segmented label={props.label} options={options} value={value} onChange={choose} />
      ) : (
        <Row wrap aria-label={props.label} role={multiple ? 'group' : 'radiogroup'}>
          {options.map((option) => (
            <ChoiceChip
              key={String(option.value)}
              chosen={isChosen(option.value)}
              icon={option.icon}
              label={option.label}
              role={multiple ? 'checkbox' : 'radio'}
              style={styles.chip}
              onPress={() => choose(option.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(() => ({ chip: { maxWidth: '100%' } }));
