import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { DateRange } from '#src/components/date-range.jsx';
import { DeskPage } from '#src/components/desk/desk-page.jsx';
import { Table } from '#src/components/desk/table.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { AuditCard } from '#src/components/review/audit-card.jsx';
import { Select } from '#src/components/select.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useAuditTrail } from '#src/review/use-audit-trail.js';
import { useAuditWords } from '#src/review/use-audit-words.js';

// The first page shows at once, and the others follow, so that sorting and searching cover 5,000 entries.
const PAGING = { pageSize: 500, pages: 10 };

const columnsOf = (t, format) => [
  { id: 'what', title: t('desk:trail.what'), width: 260, text: ({ words }) => words.title },
  {
    ...{ id: 'at', title: t('desk:trail.when'), width: 170 },
    text: ({ entry }) => format.dateTime(entry.at),
    sortBy: ({ entry }) => entry.at,
  },
  {
    id: 'about',
    title: t('desk:trail.about'),
    width: 240,
    extra: true,
    text: ({ words }) => words.about.replaceAll('\n', ' · '),
  },
  { id: 'by', title: t('review:audit.person'), width: 140, text: ({ entry }) => entry.authorName },
  { id: 'reason', title: t('common:reason'), width: 130, extra: true, text: ({ entry }) => entry.reason },
];

// Words are costly, so a row makes its own only when it is shown, searched or sorted by them.
function rowOf(entry, wordsOf) {
  let words;

  return {
    id: entry.id,
    entry,
    get words() {
      return (words ??= wordsOf(entry));
    },
  };
}

/** The desk's audit trail. */
export function AuditTableScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsOf = useAuditWords();
  const { trail, days, person, client } = useAuditTrail(PAGING);
  const columns = useMemo(() => columnsOf(t, format), [t, format]);
  const rows = trail.records.map((entry) => rowOf(entry, wordsOf));
  const retry = { title: t('common:retry'), onPress: trail.loadMore };
  const earlier = (
    <>
      <Text variant="detail">{trail.loading ? t('desk:trail.reading') : t('desk:trail.partial')}</Text>
      <Button compact busy={trail.loading} title={t('common:showEarlier')} variant="clear" onPress={trail.loadMore} />
    </>
  );

  return (
    <Screen fullWidth scroll={false} title={t('review:audit.title')}>
      <DeskPage>
        {trail.failed ? <Notice action={retry} message={t('review:audit.offline')} tone="warning" /> : null}
        <Table
          columns={columns}
          empty={
            trail.failed
              ? null
              : { icon: 'history', title: t('review:audit.empty'), message: t('review:audit.emptyDetail') }
          }
          firstSort={{ id: 'at', descending: true }}
          footer={trail.more || (trail.loading && rows.length > 0) ? earlier : null}
          label={t('review:audit.title')}
          panel={{ title: t('desk:trail.entry'), render: ({ entry }) => <AuditCard entry={entry} /> }}
          result={trail}
          rows={rows}
          tools={
            <>
              <View style={styles.days}>
                <DateRange {...days} />
              </View>
              {[person, client].map((select) => (
                <View key={select.label} style={styles.select}>
                  <Select {...select} />
                </View>
              ))}
            </>
          }
        />
      </DeskPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ days: { marginRight: 8, minWidth: 330, paddingTop: 2 }, select: { width: 200 } });
