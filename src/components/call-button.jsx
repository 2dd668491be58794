import { useTranslation } from 'react-i18next';

import { useCall } from '#src/hooks/use-call.js';

import { Button } from './button.jsx';
import { IconButton } from './icon-button.jsx';

/**
 * Opens the phone's dialer. It also takes Button's props, such as `title`, `variant` and `compact`.
 *
 * @param {object} props
 * @param {string} [props.number] Without one, nothing is drawn.
 * @param {string} [props.name] Whose number it is. The button then reads "Call Ana" and not "Call 555-0142".
 * @param {boolean} [props.iconOnly] For the end of a row that already shows the number.
 */
export function CallButton({ number, name, iconOnly, ...button }) {
  const { t } = useTranslation();
  const call = useCall(number);

  if (!call) return null;

  const title = button.title ?? (name ? t('common:call.person', { name }) : call.title);

  return iconOnly ? (
    <IconButton icon={call.icon} label={title} onPress={call.onPress} />
  ) : (
    <Button variant="outline" {...call} {...button} title={title} />
  );
}
