import { makeStyles } from '@rneui/themed';
import sumBy from 'lodash/sumBy.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Text } from '#src/components/text.jsx';
import { useTable } from '#src/desk/use-table.js';
import { useStableCallback } from '#src/hooks/use-stable-callback.js';

import { RowPanel } from './row-panel.jsx';
import { Sheet } from './sheet.jsx';
import { TableFilters } from './table-filters.jsx';
import { FIGURE_GAP, HEAD_HEIGHT, ROW_HEIGHT, TableHead, TableRow } from './table-row.jsx';

// The rows' padding, and a scroll bar.
const SIDES = 28;

const placeOf = (rows, index) => ({ index, length: ROW_HEIGHT, offset: HEAD_HEIGHT + index * ROW_HEIGHT });

/**
 * Rows that can be sorted, searched and filtered. Memoize `rows`, `columns` and `filters`, or each render sorts again.
 *
 * @param {object} props
 * @param {string} props.label Names it for screen readers.
 * @param {{ id: string }[]} props.rows
 * @param {import('#src/desk/table-rows.js').TableColumn[]} props.columns
 * @param {import('#src/desk/table-rows.js').Sort} [props.firstSort] Without one, the rows start in their own order.
 * @param {import('#src/desk/use-table.js').TableFilter[]} [props.filters]
 * @param {boolean} [props.asFigures] Shows the filters as tiles, each with its count in large type.
 * @param {React.ReactNode} [props.tools] Controls that go before the filters.
 * @param {React.ReactNode} [props.footer] Goes beside the count of rows.
 * @param {object} [props.result] The `loading`, `complete` and `downloading` of the rows' records.
 * @param {object} props.empty EmptyState's props.
 * @param {(row: object) => void} [props.onOpen]
 * @param {{ title: string, render: (row: object) => React.ReactNode }} [props.panel] Opens a row beside the table instead.
 */
export function Table({
  label,
  rows,
  columns,
  firstSort,
  filters,
  asFigures,
  tools,
  footer,
  result = {},
  empty,
  onOpen,
  panel,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const table = useTable({ rows, columns, filters, firstSort });
  const { shown, sort, searched, chosen } = table;
  const { loading = false, complete = true, downloading } = result;
  const [openId, setOpenId] = useState(null);
  const opened = panel && shown.find(({ id }) => id === openId);
  const hasPanel = Boolean(opened);
  const fitting = useMemo(() => columns.filter(({ extra }) => !(extra && hasPanel)), [columns, hasPanel]);
  const list = useRef(null);
  // One function for good, so that rows are not drawn again with each render of the page.
  const open = useStableCallback(onOpen ?? (({ id }) => setOpenId(id)));

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, searched, chosen]);

  function whenEmpty() {
    if (rows.length > 0) return <EmptyState icon="magnify" title={t('common:noMatches')} />;
    if (loading) return <Loading />;

    return complete && empty ? <EmptyState {...empty} /> : <View />;
  }

  return (
    <>
      {tools || rows.length > 0 ? (
        <Row wrap align={asFigures ? 'center' : 'flex-start'}>
          {tools}
          <TableFilters asFigures={asFigures} table={table} total={rows.length} />
          {rows.length > 0 ? (
            <View style={[styles.search, asFigures && styles.short]}>
              <SearchBox value={table.typed} onChange={table.setTyped} />
            </View>
          ) : null}
        </Row>
      ) : null}
      {loading || complete ? null : <NotDownloaded downloading={downloading} />}
      <Row align="stretch" gap="md" style={styles.body}>
        <Sheet
          ref={list}
          data={shown}
          frame={{ role: 'table', 'aria-label': label, 'aria-rowcount': shown.length + 1 }}
          getItemLayout={placeOf}
          head={<TableHead columns={fitting} sort={sort} onSort={table.sortBy} />}
          initialNumToRender={18}
          instead={shown.length === 0 ? whenEmpty() : null}
          maxToRenderPerBatch={18}
          minWidth={sumBy(fitting, ({ width, numeric }) => width + (numeric ? FIGURE_GAP : 0)) + SIDES}
          renderItem={({ item, index }) => (
            <TableRow columns={fitting} index={index} isOpen={item === opened} row={item} onOpen={open} />
          )}
          updateCellsBatchingPeriod={16}
        />
        {opened ? (
          <RowPanel key={opened.id} title={panel.title} onClose={() => setOpenId(null)}>
            {panel.render(opened)}
          </RowPanel>
        ) : null}
      </Row>
      {rows.length > 0 || footer ? (
        <Row wrap gap="md" style={styles.foot}>
          <Text aria-live="polite" variant="detail">
            {shown.length < rows.length
              ? t('desk:table.someRows', { shown: shown.length, count: rows.length })
              : t('desk:table.rows', { count: rows.length })}
          </Text>
          {footer}
        </Row>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  search: { flexBasis: 160, flexGrow: 1, marginLeft: 'auto', maxWidth: 220 },
  short: { maxWidth: 160 },
  body: { flex: 1 },
  foot: { marginBottom: -spacing.sm, marginTop: -spacing.xs },
}));
