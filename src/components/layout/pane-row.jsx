import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

/** A row of a RecordList in the wide layout. The desk's arrow keys stop at it, and it is ringed while its detail is open. */
export function PaneRow({ isOpen, children }) {
  const styles = useStyles();

  return (
    <View aria-current={isOpen || undefined} dataSet={{ row: true }}>
      {children}
      {isOpen ? <View style={styles.ring} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  ring: {
    borderColor: colors.primary,
    borderLeftWidth: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    inset: 0,
    pointerEvents: 'none',
    position: 'absolute',
  },
}));
