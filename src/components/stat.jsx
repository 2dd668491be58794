import { makeStyles, useTheme } from '@rneui/themed';

import { Card } from './card.jsx';
import { Text } from './text.jsx';

/**
 * A tile with one figure. In `<Row wrap>`, two fit on a line.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|number} props.value
 * @param {string} [props.detail]
 * @param {string} [props.tone]
 * @param {() => void} [props.onPress]
 */
export function Stat({ label, value, detail, tone, style, onPress }) {
  const styles = useStyles();
  const color = useTheme().theme.tones[tone]?.color;

  return (
    <Card
      contentStyle={styles.content}
      label={[label, value, detail]}
      style={[styles.tile, style]}
      tone={tone}
      onPress={onPress}
    >
      <Text color={color ?? 'muted'} variant="label">
        {label}
      </Text>
      <Text tabular color={color} style={styles.value} variant="figure">
        {value}
      </Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  tile: { alignSelf: 'stretch', flexBasis: '40%', flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.xs, padding: spacing.md },
  // A week's hours and minutes fit half a small screen at this size.
  value: { fontSize: 22, lineHeight: 28 },
}));
