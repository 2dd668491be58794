import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

/** The body of a full-width Screen whose table or grid scrolls by itself. */
export function DeskPage({ style, children }) {
  return <View style={[useStyles().page, style]}>{children}</View>;
}

const useStyles = makeStyles(({ spacing }) => ({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
