import { Badge, makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useServices } from '#src/hooks/use-services.js';

const useNothing = () => 0;

/**
 * Memoized, so that a change of page renders only the two links that it changes.
 *
 * @param {{ item: import('../menu.js').MenuItem, isCurrent: boolean, isRail: boolean, onOpen: Function }} props
 */
export const MenuLink = memo(function MenuLink({ item, isCurrent, isRail, onOpen }) {
  const { icon, labelKey, countKey, useCount = useNothing, useAttention = useNothing } = item;
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDesk } = useServices();
  const count = useCount();
  const attention = useAttention();
  const label = t(labelKey);
  const withAttention = attention ? t('common:needsAttention', { label }) : label;

  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      dataSet={{ dense: isDesk }}
      label={count > 0 ? `${label}, ${t(countKey, { count })}` : withAttention}
      style={[
        styles.link,
        isRail ? styles.stacked : styles.inLine,
        isDesk && styles.dense,
        isCurrent && styles.current,
      ]}
      onPress={() => onOpen(item)}
    >
      <Icon color={isCurrent ? 'lamp' : 'onEveningMuted'} name={icon} size={22} />
      <Text
        center={isRail}
        color={isCurrent ? 'onEvening' : 'onEveningMuted'}
        maxFontSizeMultiplier={isRail ? 1 : 1.2}
        style={isRail ? styles.small : styles.label}
        variant={isRail ? 'caption' : 'label'}
      >
        {label}
      </Text>
      <View aria-hidden style={isRail ? styles.corner : null}>
        {attention ? <Badge /> : null}
        {count > 0 ? (
          <View style={styles.count}>
            <Text center tabular color="night" maxFontSizeMultiplier={1} variant="caption">
              {count}
            </Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  link: { alignItems: 'center', borderRadius: radius.control, minHeight: sizes.target },
  inLine: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  stacked: { justifyContent: 'center', paddingVertical: 2 },
  // For a mouse, the links shrink so that a short window shows them all.
  dense: { flexGrow: 1, maxHeight: sizes.button, minHeight: 34 },
  current: { backgroundColor: colors.eveningRaised },
  label: { flex: 1, fontSize: 15 },
  small: { fontSize: 11, lineHeight: 14 },
  corner: { left: '58%', position: 'absolute', top: 2 },
  count: {
    backgroundColor: colors.lamp,
    borderRadius: radius.round,
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
}));
