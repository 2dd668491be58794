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
 * @param {boolean} [props.inline] Puts the figure beside the label, for a tile that has a line to itself.
 * @param {() => void} [props.onPress]
 */
export function Stat({ label, value, detail, tone, inline, style, onPress }) {
  const styles = useStyles();
  const color = useTheme().theme.tones[tone]?.color;

  return (
    <Card
      contentStyle={[styles.content, inline && styles.inline]}
      label={[label, value, detail]}
      style={[!inline && styles.tile, style]}
      tone={tone}
      onPress={onPress}
    >
      <Text
        color={color ?? (inline ? 'text' : 'muted')}
        style={inline ? styles.inlineLabel : undefined}
        variant={inline ? 'strong' : 'label'}
      >
        {label}
      </Text>
      <Text tabular color={color} style={styles.value} variant="figure">
        {value}
      </Text>
      {detail ? (
        <Text style={inline ? styles.inlineDetail : undefined} variant="detail">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  tile: { alignSelf: 'stretch', flexBasis: '40%', flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.xs, padding: spacing.md },
  inline: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.lg },
  inlineLabel: { flex: 1 },
  inlineDetail: { width: '100%' },
  // A week's hours and minutes fit half a small screen at this size.
  value: { fontSize: 22, lineHeight: 28 },
}));
