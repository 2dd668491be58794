import { CheckBox as ThemedCheckBox } from '@rneui/themed';

import { Icon } from './icon.jsx';
import { Touchable } from './touchable.jsx';

/**
 * A box to tick, with its words beside it. The whole line takes the tap.
 *
 * @param {object} props
 * @param {string} props.label What a screen reader says.
 * @param {boolean} props.checked
 * @param {string} [props.color] The colour token of a ticked box.
 * @param {number} [props.size] The size of the box.
 * @param {boolean} [props.disabled]
 * @param {(checked: boolean) => void} props.onChange
 * @param {React.ReactElement} props.children The words, as one element.
 */
export function CheckBox({ checked, color = 'primary', size = 28, style, onChange, children, ...rest }) {
  return (
    <ThemedCheckBox
      // The library's own Pressable does not show that it is pressed.
      Component={Touchable}
      aria-checked={checked}
      checked={checked}
      checkedIcon={<Icon color={color} name="checkbox-marked" size={size} />}
      containerStyle={[style]}
      role="checkbox"
      title={children}
      uncheckedIcon={<Icon name="checkbox-blank-outline" size={size} />}
      onPress={() => onChange(!checked)}
      {...rest}
    />
  );
}
