import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Touchable } from './touchable.jsx';

export function IconButton({ icon, label, color = 'primary', style, onPress, ...rest }) {
  const styles = useStyles();

  return (
    <Touchable label={label} style={[styles.button, style]} onPress={() => onPress()} {...rest}>
      <Icon color={color} name={icon} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  button: { alignItems: 'center', height: sizes.target, justifyContent: 'center', width: sizes.target },
}));
