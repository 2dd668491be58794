import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { colors, radius, spacing } from '#src/theme/tokens.js';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// A date is shown at noon and a time on a fixed January day, so that no change of the clocks can move either.
const toDate = (mode, value) => moment(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`).toDate();

export function DatePicker({ mode, value, onPick, ...rest }) {
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  const format = (date) => moment(date).format(FORMATS[mode]);

  return (
    <Picker
      {...rest}
      initial={toDate(mode, value || format(new Date()))}
      mode={mode}
      onPick={(date) => onPick(format(date))}
    />
  );
}

// The library's own component reopens the dialog at the first value whenever its callbacks change.
function AndroidDialog({ mode, initial, confirmLabel, cancelLabel, onPick, onCancel }) {
  const picked = useEffectEvent(onPick);
  const dismissed = useEffectEvent(onCancel);

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      negativeButton: { label: cancelLabel },
      positiveButton: { label: confirmLabel },
      onDismiss: () => dismissed(),
      onValueChange: (_, date) => picked(date),
    }),
  );

  useEffect(() => {
    open();

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet({ mode, initial, title, confirmLabel, cancelLabel, locale, onPick, onCancel }) {
  const [chosen, setChosen] = useState(initial);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} style={styles.fill} onPress={() => onCancel()} />
        <View style={styles.sheet}>
          <Text level={2} variant="heading">
            {title}
          </Text>
          <DateTimePicker
            display="spinner"
            locale={locale}
            mode={mode}
            style={styles.wheels}
            themeVariant="light"
            value={chosen}
            onValueChange={(_, date) => setChosen(date)}
          />
          <Row>
            <Button style={styles.fill} title={cancelLabel} variant="outline" onPress={onCancel} />
            <Button style={styles.fill} title={confirmLabel} onPress={() => onPick(chosen)} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    padding: spacing.lg,
    // Clears the home bar.
    paddingBottom: spacing.xxl + spacing.sm,
  },
  wheels: { alignSelf: 'center' },
});
