import { Button as ThemedButton } from '@rneui/themed';
import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';

import { PaneContext } from '#src/navigation/wide/pane-context.js';
import { buttonVariants } from '#src/theme/components.js';
import { colors, widths } from '#src/theme/tokens.js';

import { Icon } from './icon.jsx';

// On a wide page, a button does not stretch across the whole column.
const ON_WIDE_PAGE = { maxWidth: widths.footer };

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.label] What a screen reader says in place of the title.
 * @param {'primary'|'outline'|'danger'|'dangerOutline'|'clear'|'light'|'clearLight'} [props.variant] The last two are
 *   for the dark `evening` background.
 * @param {string} [props.icon]
 * @param {boolean} [props.compact]
 * @param {boolean} [props.busy] Shows a spinner and ignores presses. Unlike the library's `loading`, it keeps the title.
 * @param {boolean} [props.disabled]
 * @param {object} [props.style] Places the button. Its padding is in `buttonStyle`.
 * @param {() => void} props.onPress
 */
export function Button({ title, label = title, variant = 'primary', icon, busy = false, style, onPress, ...rest }) {
  const pane = useContext(PaneContext);
  const { ink } = buttonVariants[variant];
  const picture = icon ? <Icon color={ink} name={icon} size={20} /> : null;

  return (
    <ThemedButton
      aria-busy={busy}
      aria-label={label}
      containerStyle={[pane?.isList === false && ON_WIDE_PAGE, style]}
      icon={busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : picture}
      title={title}
      variant={variant}
      onPress={busy ? undefined : () => onPress()}
      {...rest}
    />
  );
}
