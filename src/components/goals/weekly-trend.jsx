import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { meetsTarget } from '#domain/goals/goal-rates.js';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

const MOST_LABELLED = 6;

/** A chart of each week's success rate, with the target as a line across it. A screen reader reads one summary. */
export function WeeklyTrend({ goal, weeks }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const rated = weeks.filter(({ rate }) => rate !== null);
  const met = rated.filter(({ rate }) => meetsTarget(rate, goal)).length;
  const weeksOnTarget = t('goals:trend.met', { met, count: rated.length });
  const spoken = [
    t('goals:trend.spoken', { target: format.percent(goal.targetRate) }),
    weeksOnTarget,
    ...rated.map(({ to, rate }) => t('goals:trend.week', { date: format.shortDate(to), rate: format.percent(rate) })),
  ];

  return (
    <View accessible aria-label={spoken.join('. ')} role="img" style={styles.chart}>
      <Row between wrap gap="xs">
        <Text variant="label">{t('goals:trend.title')}</Text>
        <Text variant="detail">{weeksOnTarget}</Text>
      </Row>
      <View style={styles.plot}>
        {weeks.map(({ to, rate }) => (
          <View key={to} style={styles.week}>
            <View style={styles.well}>
              {rate === null ? null : (
                <View style={[styles.bar, meetsTarget(rate, goal) && styles.met, { height: `${rate}%` }]} />
              )}
            </View>
          </View>
        ))}
        <View style={[styles.target, { bottom: `${goal.targetRate}%` }]} />
      </View>
      {weeks.length <= MOST_LABELLED ? (
        <View style={styles.figures}>
          {weeks.map(({ to, rate }) => (
            <View key={to} style={styles.week}>
              <Text tabular variant="caption">
                {format.percent(rate)}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
      <Row between gap="xs">
        <Text color="muted" variant="caption">
          {format.shortDate(weeks[0].from)}
        </Text>
        <Row gap="xs">
          <View style={styles.key} />
          <Text color="muted" variant="caption">
            {t('goals:target', { rate: format.percent(goal.targetRate) })}
          </Text>
        </Row>
        <Text color="muted" variant="caption">
          {format.shortDate(weeks.at(-1).to)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  chart: {
    borderTopColor: colors.outline,
    borderTopWidth: 1,
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
  },
  plot: { flexDirection: 'row', height: 64, marginTop: spacing.xs },
  figures: { flexDirection: 'row' },
  week: { alignItems: 'center', flex: 1 },
  well: {
    backgroundColor: colors.panel,
    borderRadius: spacing.xs,
    flex: 1,
    justifyContent: 'flex-end',
    maxWidth: spacing.xxl,
    width: '70%',
  },
  bar: { backgroundColor: colors.control, borderRadius: spacing.xs, minHeight: 2 },
  met: { backgroundColor: colors.success },
  target: { backgroundColor: colors.text, height: 1.5, left: 0, position: 'absolute', right: 0 },
  key: { backgroundColor: colors.text, height: 1.5, width: spacing.lg },
}));
