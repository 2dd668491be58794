import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { meetsTarget } from '#domain/goals/goal-rates.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useTopGoals } from '#src/goals/use-top-goals.js';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';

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
