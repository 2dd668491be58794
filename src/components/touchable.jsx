import { Pressable } from 'react-native';

import { pressFeedback } from '#src/theme/press-feedback.js';

/**
 * A pressable area with no look of its own, which React Native Elements lacks. It also takes Pressable's props.
 *
 * @param {object} props
 * @param {string} [props.label] What a screen reader says in place of the text inside.
 * @param {string} [props.role]
 * @param {boolean} [props.disabled]
 */
export function Touchable({ role = 'button', label, disabled, style, ...rest }) {
  return <Pressable aria-label={label} disabled={disabled} role={role} {...pressFeedback(disabled, style)} {...rest} />;
}
