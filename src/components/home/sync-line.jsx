import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { STANDING_LOOKS } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useSyncSummary } from '#src/home/use-sync-summary.js';
import { sentence } from '#src/i18n/sentence.js';
import { routes } from '#src/navigation/routes.js';

const LOOKS = {
  refused: STANDING_LOOKS.notAccepted,
  unsent: STANDING_LOOKS.onPhone,
  tooNew: STANDING_LOOKS.onPhone,
  setAside: STANDING_LOOKS.waiting,
  sealed: { icon: 'account-lock-outline', color: 'warning' },
  silent: { icon: 'cloud-alert-outline', color: 'warning' },
  downloading: { icon: 'cloud-download-outline', color: 'muted' },
};

/** What is unsent, refused, waiting for a supervisor or still downloading. It takes no room while there is nothing. */
export function SyncLine() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, downloaded } = useSyncSummary();
  const downloading = downloaded !== null && t('home:sync.downloading', { percent: Math.floor(downloaded * 100) });
  const { color, icon } = LOOKS[lines[0]?.kind ?? 'downloading'];

  if (lines.length === 0 && !downloading) return null;

  return (
    <Touchable
      label={sentence([...lines.map(({ text }) => text), downloading])}
      style={[styles.line, lines.length > 0 && styles.waiting]}
      onPress={() => navigation.navigate(routes.unsentWork)}
    >
      <Icon color={color} name={icon} size={20} />
      <Column grow gap="xs">
        {lines.map(({ kind, text }) => (
          <Text key={kind} color={LOOKS[kind].color} variant="label">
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
