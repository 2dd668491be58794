import { makeStyles } from '@rneui/themed';
import { isValidElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageColumn } from '#src/hooks/use-page-column.js';
import { PaneContext } from '#src/navigation/wide/pane-context.js';
import { scrollProps } from '#src/theme/scroll-props.js';

import { Button } from './button.jsx';
import { EmptyState } from './empty-state.jsx';
import { PaneRow } from './layout/pane-row.jsx';
import { Loading } from './loading.jsx';
import { NotDownloaded } from './not-downloaded.jsx';

/**
 * A list of records, which says that it is empty only when its whole period is on the phone. It also takes FlatList's
 * props, such as `renderItem`.
 *
 * @param {object} props
 * @param {object} [props.result] What useRecords gave.
 * @param {{ id: string }[]} [props.data] The items, if the result's records need sorting or grouping.
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} [props.footer]
 * @param {object} [props.empty] EmptyState's props, or an element.
 * @param {() => void} [props.onMore] Adds a button below the list.
 * @param {string} [props.moreLabel] That button's title, by default "Show earlier".
 * @param {(item: object, params: object) => boolean} [props.isOpen] Whether the detail beside the list, whose route has
 *   `params`, is that of this item.
 */
export function RecordList({
  result,
  data = result.records,
  header,
  footer,
  empty,
  moreLabel,
  onMore,
  isOpen,
  renderItem,
  ...rest
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const column = usePageColumn();
  const pane = useContext(PaneContext);
  const insets = useSafeAreaInsets();
  const { loading = false, complete = true, downloading = false } = result ?? {};

  function whenEmpty() {
    if (loading) return <Loading />;
    if (!complete || !empty) return null;

    return isValidElement(empty) ? empty : <EmptyState {...empty} />;
  }

  const renderInPane = (row) => (
    <PaneRow isOpen={pane.detailParams ? isOpen?.(row.item, pane.detailParams) : false}>{renderItem(row)}</PaneRow>
  );

  return (
    <FlatList
      {...scrollProps}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        <View style={[styles.below, { paddingBottom: insets.bottom }]}>
          {loading || complete ? null : <NotDownloaded downloading={downloading} />}
          {onMore && !loading && !downloading ? (
            <Button compact title={moreLabel ?? t('common:showEarlier')} variant="outline" onPress={onMore} />
          ) : null}
          {footer}
        </View>
      }
      ListHeaderComponent={header ? <View style={styles.above}>{header}</View> : null}
      contentContainerStyle={[styles.content, column]}
      data={data}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      renderItem={pane ? renderInPane : renderItem}
      windowSize={7}
      {...rest}
    />
  );
}

function Gap() {
  return <View style={useStyles().gap} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  above: { gap: spacing.md, paddingBottom: spacing.md },
  below: { gap: spacing.md, paddingTop: spacing.md },
  gap: { height: spacing.md },
}));
