import { useTranslation } from 'react-i18next';

import { isClockedIn, startDay } from '#domain/visits/visit-span.js';
import { Button } from '#src/components/button.jsx';
import { ResidentCard } from '#src/components/groups/resident-card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { Text } from '#src/components/text.jsx';
import { useResidents } from '#src/groups/use-residents.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useVisit } from '#src/visits/use-visit.js';

/** Who is present in a visit, for its worker and for supervisors. */
export function GroupScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().agency;
  const result = useVisit(params);
  const visit = result.record;
  const residents = useResidents(visit);
  const isOpen = Boolean(visit) && isClockedIn(visit);
  const title = t(isOpen ? 'groups:title.open' : 'groups:title.ended');

  if (!visit || residents.loading) return <MissingRecord result={visit ? residents : result} title={title} />;

  return (
    <Screen
      footer={<Button title={t('common:done')} onPress={() => navigation.goBack()} />}
      subtitle={joinWithDots([visit.authorName, format.day(startDay(visit, timezone))])}
      title={title}
    >
      <Text color="muted">{t('groups:intro')}</Text>
      {residents.complete ? null : <NotDownloaded downloading={residents.downloading} />}
      {residents.records.map((resident) => (
        <ResidentCard key={resident.visit.clientId} resident={resident} />
      ))}
      {isOpen ? <Text variant="detail">{t('groups:dosesHint')}</Text> : null}
    </Screen>
  );
}
