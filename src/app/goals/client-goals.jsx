import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Button } from '#src/components/button.jsx';
import { DateRange } from '#src/components/date-range.jsx';
import { GoalCard } from '#src/components/goals/goal-card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

const PRESETS = ['last7', 'last30', 'last90'];

export function ClientGoalsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clientId, goalId } = route.params;
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const [withArchived, setWithArchived] = useState(false);
  const period = chosen ?? periods.last30(today);
  const goals = useRecords('goals', { clientId });
  const inPeriod = useTrialsByGoal({ clientId, ...period });
  const ofToday = useTrialsByGoal({ clientId, ...periods.today(today) });
  const archived = goals.records.filter(({ active }) => !active).length;
  // `goalId` is the goal that was tapped on another screen, such as Home, and is listed first.
  const inOrder = sortBy(goals.records, [({ id }) => id !== goalId, ({ active }) => !active, 'createdAt', 'title']);

  return (
    <Screen headerless scroll={false}>
      <RecordList
        data={inOrder.filter(({ active }) => active || withArchived)}
        empty={{
          icon: 'flag-outline',
          title: t('goals:empty.title'),
          message: t(isSupervisor ? 'goals:empty.supervisor' : 'goals:empty.caregiver'),
        }}
        footer={
          archived > 0 ? (
            <Button
              compact
              title={withArchived ? t('goals:hideArchived') : t('goals:showArchived', { number: archived })}
              variant="clear"
              onPress={() => setWithArchived(!withArchived)}
            />
          ) : null
        }
        header={
          <>
            {isSupervisor ? (
              <AddBar title={t('goals:add')} onPress={() => navigation.navigate(routes.goalEditor, { clientId })} />
            ) : null}
            {inOrder.length > 0 ? <DateRange presets={PRESETS} value={period} onChange={setChosen} /> : null}
            {inPeriod.complete || inOrder.length === 0 ? null : <NotDownloaded downloading={inPeriod.downloading} />}
          </>
        }
        initialNumToRender={2}
        renderItem={({ item }) => (
          <GoalCard
            goal={item}
            period={period}
            trials={inPeriod.complete && !inPeriod.loading ? (inPeriod.byGoal[item.id] ?? []) : null}
            trialsToday={ofToday.byGoal[item.id]}
          />
        )}
        result={goals}
      />
    </Screen>
  );
}

function useTrialsByGoal(query) {
  const { records, ...state } = useRecords('goalTrials', query);

  return { byGoal: useMemo(() => groupBy(records, 'goalId'), [records]), ...state };
}
