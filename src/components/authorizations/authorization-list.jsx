import { useTranslation } from 'react-i18next';

import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useOnline } from '#src/hooks/use-sync-status.js';

import { AuthorizationCard } from './authorization-card.jsx';

/** Cards for these outlooks. `result` is what `useOutlooks` gave. */
export function AuthorizationList({ outlooks, result: { loading, scheduleComplete, downloading } }) {
  const { t } = useTranslation();
  const online = useOnline();

  if (loading || outlooks.length === 0) return null;
  if (!scheduleComplete) return <NotDownloaded downloading={downloading} />;

  return (
    <>
      {outlooks.map((outlook) => (
        <AuthorizationCard key={outlook.authorization.id} outlook={outlook} />
      ))}
      {online ? null : <Text variant="detail">{t('authorizations:offline')}</Text>}
    </>
  );
}
