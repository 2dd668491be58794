import { makeStyles } from '@rneui/themed';
import range from 'lodash/range.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useKeys } from '#src/hooks/use-keys.js';
import { PIN_LENGTH } from '#src/session/rules.js';

import { GateScreen } from './gate-screen.jsx';
import { Keypad } from './keypad.jsx';

const ROOM_FOR_THE_MARK = 600;
const ERROR_SCALE = 1.4;

/**
 * Calls `onEnter` at the sixth digit. The dots and the error are fixed above the keys, so that they never scroll out of
 * sight, and the link keeps its room below them, so that the keys never move under a thumb.
 */
export function PinScreen({ title, message, error, disabled, extraKey, link, onEnter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [digits, setDigits] = useState('');
  const [failure, setFailure] = useState(null);
  const enter = useAction((pin) => onEnter(pin).finally(() => setDigits('')), { onFailure: setFailure });
  const problem = failure ?? error;

  useAnnouncement(problem);

  function type(digit) {
    const typed = digits + digit;

    setDigits(typed);
    setFailure(null);
    if (typed.length === PIN_LENGTH) enter.run(typed);
  }

  const erase = () => setDigits(digits.slice(0, -1));

  useKeys((key) => {
    if (disabled || digits.length === PIN_LENGTH) return;
    if (/^\d$/.test(key)) type(key);
    if (key === 'Backspace') erase();
  });

  return (
    <GateScreen
      footer={
        <>
          <Column align="center" gap="sm">
            <Row
              accessible
              aria-label={t('auth:pin.progress', { typed: digits.length, length: PIN_LENGTH })}
              gap="lg"
              role="img"
            >
              {range(PIN_LENGTH).map((index) => (
                <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
              ))}
            </Row>
            <Text
              center
              color="lamp"
              maxFontSizeMultiplier={ERROR_SCALE}
              role="alert"
              style={styles.problem}
              variant="label"
            >
              {problem}
            </Text>
          </Column>
          <Keypad disabled={disabled || enter.busy} extraKey={extraKey} onDigit={type} onErase={erase} />
          <View style={styles.link}>{link ? <Button compact variant="clearLight" {...link} /> : null}</View>
        </>
      }
      markSize={72}
      message={message}
      tight={(height - top - bottom) / fontScale < ROOM_FOR_THE_MARK}
      title={title}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, type }) => ({
  dot: { borderColor: colors.onEveningMuted, borderRadius: radius.round, borderWidth: 2, height: 16, width: 16 },
  filled: { backgroundColor: colors.lamp, borderColor: colors.lamp },
  problem: { minHeight: type.label.lineHeight },
  link: { minHeight: sizes.target },
}));
