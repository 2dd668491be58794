import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { meetsTarget } from '#domain/goals/goal-rates.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useAgencyGoals } from '#src/goals/use-agency-goals.js';
import { useTopGoals } from '#src/goals/use-top-goals.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** For a caregiver's Home. */
export function TopGoals() {
  return <GoalList {...useTopGoals()} />;
}

/** For a supervisor's Home: by everyone's trials, or one worker's. */
export function AgencyGoals({ userId }) {
  return <GoalList {...useAgencyGoals(userId)} />;
}

function GoalList({ rows, loading, complete, downloading }) {
  const { t } = useTranslation();

  function body() {
    if (!complete) return <NotDownloaded downloading={downloading} />;
    if (rows.length === 0) return <Text color="muted">{t('goals:top.none')}</Text>;

    return (
      <RowGroup>
        {rows.map((row) => (
          <GoalRow key={row.goal.id} {...row} />
        ))}
      </RowGroup>
    );
  }

  return loading ? null : (
    <Section detail={t('goals:top.period')} title={t('goals:top.title')}>
      {body()}
    </Section>
  );
}

function GoalRow({ goal: ranked, clientName, rate, total }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, clientId } = ranked;
  // The totals name a goal only by its ids.
  const goal = useRecord('goals', { id: ranked.title ? null : id, clientId }).record ?? ranked;
  const detail = `${clientName} · ${t('goals:top.trials', { count: total })}`;

  if (!goal.title) return null;

  return (
    <ListRow
      detail={detail}
      label={[goal.title, detail, format.percent(rate)]}
      right={
        <Text tabular color={meetsTarget(rate, goal) ? 'success' : 'text'} variant="heading">
          {format.percent(rate)}
        </Text>
      }
      title={goal.title}
      onPress={() =>
        navigation.navigate(routes.client, { clientId, screen: routes.clientGoals, params: { goalId: id } })
      }
    />
  );
}
