import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProgressRing } from '#src/components/progress-ring.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { sentence } from '#src/i18n/sentence.js';
import { useDoseCounts } from '#src/medications/use-dose-figures.js';
import { useRound } from '#src/medications/use-round.js';
import { routes } from '#src/navigation/routes.js';

import { MissingDoses } from './missing-doses.jsx';
import { RecordedTwice } from './recorded-twice.jsx';

const COLORS = { due: 'text', overdue: 'danger', given: 'success', refused: 'warning' };

function Figures({ counts, userId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = counts.given + counts.refused;
  const total = done + counts.due + counts.overdue + counts.pending;

  return (
    <Card contentStyle={styles.card}>
      <ProgressRing label={t('medications:summary.ring', { done, total })} total={total} value={done}>
        <Text tabular variant={done > 999 ? 'heading' : 'figure'}>
          {done}
        </Text>
        <Text variant="caption">{t('medications:summary.of', { total })}</Text>
      </ProgressRing>
      <Row wrap style={styles.figures}>
        {Object.entries(COLORS).map(([status, color]) => (
          <Touchable
            key={status}
            label={sentence([t(`medications:summary.figure.${status}`), counts[status]])}
            style={styles.figure}
            onPress={() => navigation.navigate(routes.doseList, { status, userId })}
          >
            <Text variant="detail">{t(`medications:summary.figure.${status}`)}</Text>
            <Text tabular color={counts[status] > 0 ? color : 'muted'} variant="figure">
              {counts[status]}
            </Text>
          </Touchable>
        ))}
        {counts.pending > 0 ? (
          <Touchable
            style={styles.later}
            onPress={() => navigation.navigate(routes.doseList, { status: 'pending', userId })}
          >
            <Text color="primary" variant="label">
              {t('medications:summary.later', { count: counts.pending })}
            </Text>
          </Touchable>
        ) : null}
      </Row>
    </Card>
  );
}

/**
 * Today's medications for Home. With `userId` a supervisor sees one worker's entries, and what her clients have due. During a
 * visit the follow-ups are in the "To do" list instead.
 */
export function DoseSummary({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mustUpdate, clockedIn } = useRound();
  const { counts, loading, complete, downloading, missingIds } = useDoseCounts(userId);
  const openRound = () => navigation.navigate(routes.round);
  const figures = complete ? <Figures counts={counts} userId={userId} /> : <NotDownloaded downloading={downloading} />;

  if (mustUpdate) return null;

  return (
    <Section title={t('medications:summary.title')}>
      <RecordedTwice />
      {loading ? <Loading /> : figures}
      <MissingDoses clientIds={missingIds} />
      {counts.followUp > 0 && !clockedIn ? (
        <Notice
          action={{ title: t('medications:summary.openFollowUps'), onPress: openRound }}
          icon="clipboard-pulse-outline"
          title={t('medications:summary.followUps', { count: counts.followUp })}
          tone="warning"
        />
      ) : null}
    </Section>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.xl },
  figures: { flex: 1 },
  later: { justifyContent: 'center', marginVertical: -spacing.sm, minHeight: sizes.target, width: '100%' },
  figure: { flexDirection: 'column-reverse', flexGrow: 1, minWidth: '45%' },
}));
