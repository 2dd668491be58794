import { makeStyles, useTheme } from '@rneui/themed';
import maxBy from 'lodash/maxBy.js';
import { useTranslation } from 'react-i18next';

import { countTrials } from '#domain/goals/goal-rates.js';
import { TRIAL_RESULTS } from '#domain/goals/schemas.js';
import { Button } from '#src/components/button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useTrialTaps } from '#src/goals/use-trial-taps.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { sentence } from '#src/i18n/sentence.js';

const LOOKS = {
  success: { icon: 'check', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  prompted: { icon: 'hand-pointing-right', tone: 'warning' },
};

/** A button for each result of a trial, with today's count. Beneath them is the user's last trial, with Undo. */
export function TrialPad({ goal, trialsToday = [] }) {
  const styles = useStyles();
  const { tones } = useTheme().theme;
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const { record, undo } = useTrialTaps(goal, useToday());
  const counts = countTrials(trialsToday);
  const last = maxBy(trialsToday, ({ userId, at }) => (userId === user.id ? at : undefined));

  function key(result) {
    const { color, tint } = tones[LOOKS[result].tone];
    const [name, today] = [t(`fields:value.${result}`), t('goals:trial.today', { number: counts[result] })];

    return (
      <Touchable
        key={result}
        label={sentence([name, today, goal.title])}
        style={[styles.key, { backgroundColor: tint }]}
        onPress={() => record(result)}
      >
        <Icon color={color} name={LOOKS[result].icon} size={20} />
        <Text color={color} variant="label">
          {name}
        </Text>
        <Text tabular color={color} variant="caption">
          {today}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Row wrap gap="sm">
        {TRIAL_RESULTS.map(key)}
      </Row>
      {last ? (
        <Row>
          <Column grow gap={null}>
            <Text variant="detail">
              {t('goals:trial.last', { result: t(`fields:value.${last.result}`), time: format.time(last.at) })}
            </Text>
            <SyncBadge record={last} />
          </Column>
          <Button
            compact
            icon="undo"
            label={sentence([t('common:undo'), goal.title])}
            title={t('common:undo')}
            variant="clear"
            onPress={undo}
          />
        </Row>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  key: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexGrow: 1,
    minWidth: '30%',
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
