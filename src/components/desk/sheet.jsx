import { makeStyles } from '@rneui/themed';
import { FlatList, ScrollView, View } from 'react-native';

const HEAD_STAYS = [0];

/**
 * The outlined frame of a table or a grid. Its `head` stays in view, only the rows near the window are drawn, and it scrolls
 * sideways when it has less than `minWidth`. It also takes FlatList's props.
 *
 * @param {object} props
 * @param {object} props.frame The frame's role, label and handlers.
 * @param {React.ReactNode} [props.instead] Shown below the head in place of the rows.
 */
export function Sheet({ frame, head, minWidth, instead, ...list }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <ScrollView horizontal contentContainerStyle={[styles.wide, { minWidth }]} style={instead ? styles.short : null}>
        <View {...frame} style={styles.fill}>
          {instead ? (
            head
          ) : (
            <FlatList ListHeaderComponent={head} stickyHeaderIndices={HEAD_STAYS} windowSize={3} {...list} />
          )}
        </View>
      </ScrollView>
      {instead}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { borderColor: colors.outline, borderRadius: radius.card, borderWidth: 1, flex: 1, overflow: 'hidden' },
  wide: { width: '100%' },
  short: { flexGrow: 0, flexShrink: 0 },
  fill: { flex: 1 },
}));
