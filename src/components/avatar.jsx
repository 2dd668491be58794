import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Text } from './text.jsx';

export function Avatar({ name, size = 44 }) {
  const styles = useStyles();
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);

  return (
    <View aria-hidden style={[styles.disc, { height: size, width: size }]}>
      <Text allowFontScaling={false} color="primary" variant={size < 40 ? 'label' : 'strong'}>
        {[first, others.at(-1)].join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.round,
    justifyContent: 'center',
  },
}));
