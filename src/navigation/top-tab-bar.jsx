import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { usePageColumn } from '#src/hooks/use-page-column.js';

/** The wide layout's tabs, which sit under the header. It takes TabBar's props. */
export function TopTabBar({ tabs, state, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const column = usePageColumn();

  return (
    <View style={styles.bar}>
      <View role="tablist" style={[styles.tabs, column]}>
        {state.routes.map(({ key, name, params }, index) => (
          <Touchable
            key={key}
            aria-selected={index === state.index}
            role="tab"
            style={[styles.tab, index === state.index && styles.selected]}
            onPress={() => navigation.navigate(name, params)}
          >
            <Text color={index === state.index ? 'primary' : 'muted'} variant="label">
              {t(tabs[name].labelKey)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: { backgroundColor: colors.page, borderBottomColor: colors.outline, borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    minWidth: sizes.target,
    paddingHorizontal: spacing.xs,
  },
  selected: { borderBottomColor: colors.primary },
}));
