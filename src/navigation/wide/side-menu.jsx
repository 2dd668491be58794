import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Mark } from '#src/components/mark.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { widths } from '#src/theme/tokens.js';

import { MenuLink } from './menu-link.jsx';

/** The wide layout's menu. In a narrow window it is a rail, with each label under its icon. */
export function SideMenu({ items, current, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { agency } = useAccount();
  const { top, bottom, left } = useSafeAreaInsets();
  const isRail = useWindowDimensions().width < widths.fullMenu;

  return (
    <View
      aria-label={t('common:wide.menu')}
      dataSet={{ menu: true }}
      role="navigation"
      style={[styles.menu, { paddingBottom: bottom, paddingLeft: left, paddingTop: top }]}
    >
      <View style={isRail ? styles.rail : styles.full}>
        <Row style={[styles.brand, isRail && styles.centred]}>
          <Mark size={44} />
          {isRail ? null : (
            <Column grow style={styles.names}>
              <Text color="onEvening" variant="heading">
                Porchlight
              </Text>
              <Text color="onEveningMuted" numberOfLines={1} variant="caption">
                {agency.name}
              </Text>
            </Column>
          )}
        </Row>
        <ScrollView contentContainerStyle={[styles.links, isRail && styles.railLinks]}>
          {items.map((item) => (
            <MenuLink key={item.name} isCurrent={item.name === current} isRail={isRail} item={item} onOpen={onOpen} />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  menu: { backgroundColor: colors.night },
  full: { flex: 1, width: widths.menu },
  rail: { flex: 1, width: widths.rail },
  brand: { minHeight: sizes.wideHeader, paddingHorizontal: spacing.md },
  centred: { justifyContent: 'center' },
  names: { gap: 0 },
  links: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  railLinks: { paddingHorizontal: spacing.xs },
}));
