import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Card } from './card.jsx';
import { Text } from './text.jsx';

/**
 * A card of counts drawn as bars, which a screen reader reads as one summary.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.remark] Shown below the title.
 * @param {{ label: string, count: number }[]} props.bars
 * @param {boolean} [props.columns] Stands the bars upright, which needs short labels.
 */
export function BarChart({ title, remark, bars, columns }) {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(({ count }) => count));
  const share = (count) => `${(count / most) * 100}%`;
  const spoken = [title, remark, ...bars.map(({ label, count }) => `${label}: ${count}`)].filter(Boolean).join('. ');

  const row = ({ label, count }) => (
    <View key={label} style={styles.row}>
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        <Text tabular variant="strong">
          {count}
        </Text>
      </View>
      <View style={[styles.bar, styles.lying, { width: share(count) }]} />
    </View>
  );

  const column = ({ label, count }) => (
    <View key={label} style={styles.column}>
      <Text tabular variant="strong">
        {count}
      </Text>
      <View style={styles.well}>
        <View style={[styles.bar, { height: share(count) }]} />
      </View>
      <Text center color="muted" variant="caption">
        {label}
      </Text>
    </View>
  );

  return (
    <Card accessible aria-label={spoken} role="img">
      <Text variant="strong">{title}</Text>
      {remark ? <Text variant="detail">{remark}</Text> : null}
      {columns ? <View style={styles.columns}>{bars.map(column)}</View> : bars.map(row)}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.primary, borderRadius: spacing.xs },
  row: { gap: spacing.xs },
  words: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  lying: { height: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { alignItems: 'center', flex: 1, gap: spacing.xs },
  well: {
    backgroundColor: colors.panel,
    borderRadius: spacing.xs,
    height: 64,
    justifyContent: 'flex-end',
    width: spacing.xxl,
  },
}));
