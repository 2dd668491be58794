import { ListItem, makeStyles, Switch } from '@rneui/themed';
import { View } from 'react-native';

import { CheckBox } from './check-box.jsx';
import { Text } from './text.jsx';

/**
 * A setting that is on or off. The whole row is the control, so the switch or box in it only shows the state.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.detail] Shown below the label.
 * @param {boolean} props.value
 * @param {boolean} [props.checkbox] Shows a box to tick in place of the switch.
 * @param {boolean} [props.disabled]
 * @param {(value: boolean) => void} props.onChange
 */
export function ToggleRow({ label, detail, value, checkbox, disabled, onChange }) {
  const styles = useStyles();
  const on = Boolean(value);
  const words = (
    <ListItem.Content>
      <Text variant={checkbox ? 'body' : 'strong'}>{label}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </ListItem.Content>
  );

  if (checkbox) {
    return (
      <CheckBox accessibilityHint={detail} checked={on} disabled={disabled} label={label} onChange={onChange}>
        {words}
      </CheckBox>
    );
  }

  return (
    <ListItem
      accessibilityHint={detail}
      aria-checked={on}
      aria-label={label}
      containerStyle={styles.row}
      disabled={disabled}
      pad={0}
      role="switch"
      onPress={() => onChange(!on)}
    >
      {words}
      <View aria-hidden inert style={styles.picture}>
        <Switch value={on} />
      </View>
    </ListItem>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { gap: 0, paddingVertical: spacing.sm },
  picture: { marginLeft: spacing.md, pointerEvents: 'none' },
}));
