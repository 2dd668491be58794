import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';

import { AddBar } from '#src/components/add-bar.jsx';
import { BehaviorCharts } from '#src/components/behavior/behavior-charts.jsx';
import { IncidentCard } from '#src/components/behavior/incident-card.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { routes } from '#src/navigation/routes.js';

export function ClientBehaviorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientId } = route.params;
  const { result, from, showEarlier } = useGrowingHistory('incidents', clientId);
  const date = format.date(from);

  return (
    <Screen headerless scroll={false}>
      <RecordList
        data={orderBy(result.records, 'startAt', 'desc')}
        empty={{
          icon: 'emoticon-happy-outline',
          title: t('behavior:empty.title', { date }),
          message: t('behavior:empty.message'),
        }}
        header={
          <>
            <AddBar
              title={t('behavior:add')}
              onPress={() => navigation.navigate(routes.incidentEditor, { clientId })}
            />
            <RowGroup>
              <ListRow
                icon="alarm-light-outline"
                title={t('events:title')}
                onPress={() => navigation.navigate(routes.events, { clientId })}
              />
            </RowGroup>
            <BehaviorCharts clientId={clientId} />
            {result.records.length > 0 ? (
              <Text level={2} variant="heading">
                {t('behavior:since', { date })}
              </Text>
            ) : null}
          </>
        }
        initialNumToRender={2}
        renderItem={({ item }) => <IncidentCard incident={item} />}
        result={result}
        onMore={showEarlier}
      />
    </Screen>
  );
}
