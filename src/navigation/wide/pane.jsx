import { makeStyles } from '@rneui/themed';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '#src/components/empty-state.jsx';
import { useServices } from '#src/hooks/use-services.js';
import { sizes, widths } from '#src/theme/tokens.js';

import { PaneContext } from './pane-context.js';

/** One screen of the wide layout's stack. A covered screen stays mounted, so that Back finds it as it was left. */
export function Pane({ isTop, isFirst, isList, detailParams, children }) {
  const styles = useStyles();
  const pane = useMemo(() => ({ isFirst, isList, detailParams }), [isFirst, isList, detailParams]);
  const isShown = isTop || isList;

  // The desk's keyboard finds the panes by `dataSet`.
  return (
    <View
      aria-hidden={!isShown}
      dataSet={{ pane: isTop ? 'top' : 'under' }}
      style={[isList ? styles.list : styles.detail, !isShown && styles.hidden]}
    >
      <PaneContext value={pane}>{children}</PaneContext>
    </View>
  );
}

/** Fills the detail's place until something in the list is chosen. */
export function NoDetail({ icon, promptKey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { deskLayout } = useServices();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.detail, styles.empty]}>
      <View style={[styles.band, { height: top + sizes.wideHeader }]} />
      <EmptyState icon={icon} message={deskLayout ? t('common:wide.keys') : undefined} title={t(promptKey)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { borderRightColor: colors.outline, borderRightWidth: 1, ...widths.list },
  detail: { flex: 1 },
  hidden: { display: 'none' },
  empty: { backgroundColor: colors.panel },
  band: { backgroundColor: colors.evening },
}));
