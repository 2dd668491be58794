import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Text } from './text.jsx';

/**
 * A label and its value. A value too long to sit beside the label drops below it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|number} [props.value] A missing one shows as a dash.
 * @param {string} [props.color] A colour token for the value.
 */
export function ValueRow({ label, value, color }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Text color="muted" style={styles.words}>
        {label}
      </Text>
      <Text tabular color={color} style={styles.words}>
        {value === '' ? '—' : (value ?? '—')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  words: { maxWidth: '100%' },
}));
