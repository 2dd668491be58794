import { makeStyles } from '@rneui/themed';
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useStableCallback } from '#src/hooks/use-stable-callback.js';
import { sizes } from '#src/theme/tokens.js';

const KEYS_PER_SCREEN_HEIGHT = 13;

/** The app's own keys, so that no third-party keyboard ever sees the PIN. */
export function Keypad({ disabled, extraKey, onDigit, onErase }) {
  const handlers = { onDigit: useStableCallback(onDigit), onErase: useStableCallback(onErase) };

  return <Keys disabled={disabled} extraKey={extraKey} {...handlers} />;
}

// Memoized, because the screen renders again at each digit.
const Keys = memo(function Keys({ disabled, extraKey, onDigit, onErase }) {
  const styles = useStyles();
  const minHeight = clamp(useWindowDimensions().height / KEYS_PER_SCREEN_HEIGHT, sizes.target, 68);
  const { t } = useTranslation();
  const digitKey = (digit) => ({ label: digit, onPress: () => onDigit(digit) });
  const eraseKey = { icon: 'backspace-outline', label: t('auth:pin.erase'), onPress: onErase };
  const keys = [...[...'123456789'].map(digitKey), extraKey, digitKey('0'), eraseKey];

  function renderKey(key) {
    if (!key) return <View key="gap" style={styles.key} />;

    return (
      <Touchable
        key={key.label}
        disabled={disabled}
        label={key.label}
        style={[styles.key, { minHeight }, !key.icon && styles.digit]}
        onPress={key.onPress}
      >
        {key.icon ? (
          <Icon color="onEvening" name={key.icon} size={28} />
        ) : (
          <Text color="onEvening" maxFontSizeMultiplier={1.4} variant="figure">
            {key.label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column style={styles.pad}>
      {chunk(keys, 3).map((row, index) => (
        <Row key={index}>{row.map(renderKey)}</Row>
      ))}
    </Column>
  );
});

const useStyles = makeStyles(({ colors, radius }) => ({
  pad: { alignSelf: 'center', maxWidth: 340, width: '100%' },
  key: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  digit: { backgroundColor: colors.eveningRaised, borderRadius: radius.card },
}));
