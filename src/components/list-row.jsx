import { useWindowDimensions, View } from 'react-native';

import { sentence } from '#src/i18n/sentence.js';
import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

export function ListRow({ title, detail, value, icon, left, right, danger, label = [title, detail, value], onPress }) {
  const styles = useStyles();
  // Large text needs the row's whole width.
  const stacked = useWindowDimensions().fontScale > 1.15;
  const content = (
    <>
      {icon ? <Icon color={danger ? 'danger' : 'primary'} name={icon} /> : left}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'text'} variant="strong">
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {stacked ? right : null}
      </View>
      {value == null ? null : (
        <Text tabular color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {stacked ? null : right}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable label={sentence(label)} style={styles.row} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" style={styles.chevron} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginHorizontal: -spacing.xs },
}));
