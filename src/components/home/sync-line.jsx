import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { STANDING_LOOKS } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useSessionState } from '#src/hooks/use-session.js';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { sentence } from '#src/i18n/sentence.js';
import { routes } from '#src/navigation/routes.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

// Home warns only after sync has failed for this long, since one lost answer is ordinary and is retried within seconds.
const SILENT_AFTER_MS = 2 * MINUTE;

/** Home's summary of the user's work: what is unsent, refused or waiting for a supervisor, or that all is sent. */
export function SyncLine() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { sealedWork } = useSessionState();
  const { online, error, lastSyncAt, pendingCount, refusedCount, tooNewCount, downloaded } = useSyncStatus();
  // A phone that knows it is offline shows the offline banner. This warning is for a phone that seems connected but
  // cannot sync.
  const isSilent = online && error !== null && now - (lastSyncAt ?? 0) >= SILENT_AFTER_MS;
  const setAsideCount = useOwnWork().waiting.length;
  const waitingCount = pendingCount - refusedCount - tooNewCount;
  const lines = [
    refusedCount > 0 && { ...STANDING_LOOKS.notAccepted, text: t('home:sync.refused', { count: refusedCount }) },
    waitingCount > 0 && {
      ...STANDING_LOOKS.onPhone,
      text: t('home:sync.waiting', { count: waitingCount }),
    },
    tooNewCount > 0 && { ...STANDING_LOOKS.onPhone, text: t('versions:server.waiting', { count: tooNewCount }) },
    setAsideCount > 0 && { ...STANDING_LOOKS.waiting, text: t('standing:waiting', { count: setAsideCount }) },
    sealedWork && { icon: 'account-lock-outline', color: 'warning', text: t('sync:sealed.title') },
    isSilent && {
      icon: 'cloud-alert-outline',
      color: 'warning',
      text: lastSyncAt ? t('sync:silent', { time: format.dateTime(lastSyncAt) }) : t('sync:panel.failed'),
    },
  ].filter(Boolean);
  const shown = lines.length > 0 ? lines : [{ ...STANDING_LOOKS.sent, text: t('home:sync.sent') }];
  const downloading = downloaded !== null && t('home:sync.downloading', { percent: Math.floor(downloaded * 100) });

  return (
    <Touchable
      label={sentence([...shown.map(({ text }) => text), downloading])}
      style={[styles.line, lines.length > 0 && styles.waiting]}
      onPress={() => navigation.navigate(routes.unsentWork)}
    >
      <Icon color={shown[0].color} name={shown[0].icon} size={20} />
      <Column grow gap="xs">
        {shown.map(({ color, text }) => (
          <Text key={text} color={color} variant="label">
            {text}
          </Text>
        ))}
        {downloading ? (
          <>
            <Text variant="detail">{downloading}</Text>
            <ProgressBar total={1} value={downloaded} />
          </>
        ) : null}
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  line: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  waiting: { backgroundColor: colors.warningTint },
}));
