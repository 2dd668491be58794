import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { sentence } from '#src/components/sentence.js';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { routes } from '#src/navigation/routes.js';
import { makeStyles } from '#src/theme/make-styles.js';

export function SyncLine() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingCount, refusedCount, downloaded } = useSyncStatus();
  const waiting = pendingCount ? t('home:sync.waiting', { count: pendingCount }) : t('home:sync.sent');
  const refused = refusedCount > 0 && t('home:sync.refused', { count: refusedCount });
  const downloading = downloaded !== null && t('home:sync.downloading', { percent: Math.floor(downloaded * 100) });
  const color = pendingCount ? 'warning' : 'success';

  return (
    <Touchable
      label={sentence([waiting, refused, downloading])}
      style={[styles.line, pendingCount > 0 && styles.waiting]}
      onPress={() => navigation.navigate(routes.unsentWork)}
    >
      <Icon color={color} name={pendingCount ? 'cloud-upload-outline' : 'cloud-check-outline'} size={20} />
      <Column grow gap="xs">
        <Text color={color} variant="label">
          {waiting}
        </Text>
        {refused ? (
          <Text color="danger" variant="label">
            {refused}
          </Text>
        ) : null}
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
