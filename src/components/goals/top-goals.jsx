import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients.js';
import { countsBy, countsFromDays, meetsTarget, rankGoals } from '#domain/goal-rates.js';
import { periods } from '#domain/periods.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

const SHOWN = 3;

export function TopGoals({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { rows, loading, complete, downloading } = useTopGoals(userId);

  function row({ goal, client, rate, total }) {
    const detail = `${fullName(client)} · ${t('goals:top.trials', { count: total })}`;
    const place = { clientId: client.id, screen: routes.clientGoals, params: { goalId: goal.id } };

    return (
      <ListRow
        key={goal.id}
        detail={detail}
        label={[goal.title, detail, format.percent(rate)]}
        right={
          <Text tabular color={meetsTarget(rate, goal) ? 'success' : 'text'} variant="heading">
            {format.percent(rate)}
          </Text>
        }
        title={goal.title}
        onPress={() => navigation.navigate(routes.client, place)}
      />
    );
  }

  function body() {
    if (!complete) return <NotDownloaded downloading={downloading} />;

    return rows.length > 0 ? <RowGroup>{rows.map(row)}</RowGroup> : <Text color="muted">{t('goals:top.none')}</Text>;
  }

  return loading ? null : (
    <Section detail={t('goals:top.period')} title={t('goals:top.title')}>
      {body()}
    </Section>
  );
}

// A supervisor's phone has trials only for the clients that she follows, so hers come from the server's daily counts.
function useTopGoals(userId) {
  const { isSupervisor } = useAccount();
  const period = periods.last30(useToday());
  const clients = useRecordsById('clients');
  const { records: goals } = useRecords('goals');
  const { records, ...state } = useRecords(
    isSupervisor ? 'goalCounts' : 'goalTrials',
    isSupervisor ? period : { ...period, userId },
  );

  const rows = useMemo(() => {
    if (!state.complete) return [];

    const served = goals.filter(({ clientId }) => clients.has(clientId) && !clients.get(clientId).archived);
    const counts = isSupervisor ? countsFromDays(records, userId) : countsBy(records, 'goalId');

    return rankGoals(served, counts)
      .slice(0, SHOWN)
      .map((row) => ({ ...row, client: clients.get(row.goal.clientId) }));
  }, [clients, goals, isSupervisor, records, state.complete, userId]);

  return { rows, ...state };
}
