import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { newestFirst, ofType } from '#domain/readings/reading-history.js';
import { measuresOf } from '#domain/readings/reading-types.js';
import { stillCounts } from '#domain/records/voiding.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { BowelGapNotice } from '#src/components/readings/bowel-gap-notice.jsx';
import { CountChart } from '#src/components/readings/count-chart.jsx';
import { MeasureChart } from '#src/components/readings/measure-chart.jsx';
import { ReadingCard } from '#src/components/readings/reading-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { READING_ICONS, typeLabel } from '#src/readings/reading-words.js';

export function ReadingHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientId, readingType } = route.params;
  const client = useRecordsById('clients').get(clientId);
  const { result, from, showEarlier } = useGrowingHistory('readings', clientId);
  const readings = useMemo(() => newestFirst(ofType(result.records, readingType)), [result.records, readingType]);
  const counting = readings.filter(stillCounts);
  const name = typeLabel(t, readingType);

  function chart() {
    if (!result.complete || counting.length === 0) return null;

    return measuresOf(readingType).length > 0 ? (
      <MeasureChart client={client} readings={counting} />
    ) : (
      <CountChart readingType={readingType} readings={counting} />
    );
  }

  return (
    <Screen scroll={false} subtitle={useClientName(clientId)} title={name}>
      <RecordList
        data={readings}
        empty={{
          icon: READING_ICONS[readingType],
          title: t('readings:empty.title', { date: format.date(from) }),
          message: t('readings:empty.message'),
        }}
        header={
          <>
            <AddBar
              title={t('readings:add', { name: name.toLowerCase() })}
              onPress={() => navigation.navigate(routes.readingEditor, { clientId, readingType })}
            />
            {readingType === 'bowel' ? <BowelGapNotice clientId={clientId} /> : null}
            {chart()}
          </>
        }
        renderItem={({ item }) => <ReadingCard reading={item} />}
        result={result}
        onMore={showEarlier}
      />
    </Screen>
  );
}
