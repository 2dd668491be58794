import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { countTrials, meetsTarget, successRate, totalOf, weeklyRates } from '#domain/goals/goal-rates.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';

import { TeachingSteps } from './teaching-steps.jsx';
import { TrialPad } from './trial-pad.jsx';
import { WeeklyTrend } from './weekly-trend.jsx';

// A new trial gives every card a new array of trials. Comparing the props' contents redraws only the card of that
// trial's goal.
const sameContents = (one, other) => Object.keys(one).every((name) => shallowEqual(one[name], other[name]));

/**
 * A goal with its success rate and trial buttons. `trials` is null while some of the period is not on the phone.
 * Nothing above the buttons changes height with a new trial, so the buttons stay under a thumb that taps fast.
 */
export const GoalCard = memo(function GoalCard({ goal, period, trials, trialsToday }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isSupervisor } = useAccount();
  const weeks = trials?.length ? weeklyRates(trials, period) : [];

  return (
    <Card>
      <Row align="flex-start">
        <Text level={2} style={styles.title} variant="strong">
          {goal.title}
        </Text>
        {isSupervisor ? (
          <Row style={styles.edit}>
            <IconButton
              color="primary"
              icon="pencil-outline"
              label={t('goals:editNamed', { title: goal.title })}
              onPress={() => navigation.navigate(routes.goalEditor, { clientId: goal.clientId, id: goal.id })}
            />
          </Row>
        ) : null}
      </Row>
      {goal.active ? null : <Chip icon="archive-outline" label={t('fields:name.archived')} />}
      <TeachingSteps goal={goal} />
      <Rate counts={trials ? countTrials(trials) : null} goal={goal} />
      {goal.active ? <TrialPad goal={goal} trialsToday={trialsToday} /> : null}
      {weeks.length > 1 ? <WeeklyTrend goal={goal} weeks={weeks} /> : null}
      <Text color="muted" variant="caption">
        {t('goals:setBy', { name: goal.authorName, when: format.dateTime(goal.createdAt) })}
      </Text>
      <SyncBadge record={goal} />
    </Card>
  );
}, sameContents);

function Rate({ goal, counts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = counts && successRate(counts);
  const total = counts ? totalOf(counts) : 0;
  const counted = total > 0 ? t('goals:tally', { successes: counts.success, count: total }) : t('goals:noTrials');
  const tally = counts?.hasUnknown ? t('versions:unknown.value') : counted;

  return (
    <Column gap="xs">
      <Row gap="md">
        <Text tabular variant="figure">
          {counts ? format.percent(rate) : '…'}
        </Text>
        <Column grow gap={null}>
          <Text color={meetsTarget(rate, goal) ? 'success' : 'text'} numberOfLines={1} variant="label">
            {t(meetsTarget(rate, goal) ? 'goals:targetMet' : 'goals:target', { rate: format.percent(goal.targetRate) })}
          </Text>
          <Text numberOfLines={1} variant="detail">
            {counts ? tally : t('goals:notKnown')}
          </Text>
        </Column>
      </Row>
      <ProgressBar color={meetsTarget(rate, goal) ? 'success' : 'primary'} value={rate ?? 0} />
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ title: { flex: 1 }, edit: { margin: -spacing.md, marginLeft: 0 } }));
