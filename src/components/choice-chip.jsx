import { Chip } from '@rneui/themed';

import { Icon } from './icon.jsx';

/**
 * One choice among several.
 *
 * @param {object} props
 * @param {string|number} props.label
 * @param {string} [props.icon]
 * @param {boolean} [props.chosen]
 * @param {'radio'|'checkbox'|'button'} [props.role] `button` is for a suggestion, which is never shown as chosen.
 * @param {'pill'|'square'|'segment'} [props.shape]
 * @param {() => void} props.onPress
 */
export function ChoiceChip({ label, icon, chosen, role = 'radio', shape = 'pill', style, onPress }) {
  const ink = chosen ? 'onEvening' : 'text';
  const mark = chosen && role === 'checkbox' ? 'check' : icon;
  const title = String(label);

  return (
    <Chip
      accessibilityRole={role}
      aria-checked={chosen}
      aria-label={title}
      chosen={chosen}
      containerStyle={[style]}
      icon={mark ? <Icon color={ink} name={mark} size={18} /> : null}
      ink={ink}
      shape={shape}
      title={title}
      onPress={() => onPress()}
    />
  );
}
