import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { Badge, makeStyles } from '@rneui/themed';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';

const ROOMY_TABS = 5;
// VoiceOver has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const useNoAttention = () => false;

/**
 * The bottom tabs. React Navigation's bar and React Native Elements' Tab make all tabs equally wide, which cuts labels
 * off when six share a small phone. Here each tab of a crowded bar is as wide as its label needs.
 *
 * @param {object} props
 * @param {Object<string, { icon: string, labelKey: string, useAttention?: () => boolean }>} props.tabs By route name.
 */
export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          {...tabs[route.name]}
          crowded={state.routes.length > ROOMY_TABS}
          navigation={navigation}
          route={route}
          selected={index === state.index}
        />
      ))}
    </View>
  );
}

const Tab = memo(function Tab({ icon, labelKey, useAttention = useNoAttention, crowded, selected, navigation, route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const attention = useAttention();
  const label = t(labelKey);
  const color = selected ? 'primary' : 'muted';

  function open() {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={selected}
      label={attention ? t('common:needsAttention', { label }) : label}
      role={TAB_ROLE}
      style={[styles.tab, !crowded && styles.even, label.includes(' ') && styles.wraps]}
      onPress={open}
    >
      <View style={[styles.pill, !crowded && styles.widePill, selected && styles.selected]}>
        <Icon color={color} name={icon} />
        {attention ? <Badge containerStyle={styles.dot} /> : null}
      </View>
      <Text
        center
        color={color}
        maxFontSizeMultiplier={crowded ? 1 : 1.15}
        numberOfLines={2}
        style={crowded ? styles.small : null}
        variant="caption"
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  bar: {
    backgroundColor: colors.page,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    minHeight: sizes.tabBar,
    minWidth: sizes.target,
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  even: { minWidth: '18%' },
  wraps: { flexShrink: 1, maxWidth: '22%' },
  pill: {
    alignItems: 'center',
    borderRadius: radius.round,
    height: 30,
    justifyContent: 'center',
    overflow: 'hidden',
    width: sizes.target,
  },
  widePill: { width: 56 },
  selected: { backgroundColor: colors.primaryTint },
  small: { fontSize: 11, lineHeight: 14 },
  dot: { position: 'absolute', right: spacing.md, top: 1 },
}));
