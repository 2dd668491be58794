import { useTranslation } from 'react-i18next';

import { latestReading } from '#domain/readings/reading-history.js';
import { READING_TYPES } from '#domain/readings/reading-types.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { ProtocolsRow } from '#src/components/protocols/protocols-row.jsx';
import { BowelGapNotice } from '#src/components/readings/bowel-gap-notice.jsx';
import { LatestReadingRow } from '#src/components/readings/latest-reading-row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { routes } from '#src/navigation/routes.js';

export function ReadingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSupervisor } = useAccount();
  const { clientId } = route.params;
  const { result, from } = useGrowingHistory('readings', clientId);
  const setLimits = (
    <Button
      icon="tune-variant"
      title={t('readings:limits.open')}
      variant="outline"
      onPress={() => navigation.navigate(routes.readingLimits, { id: clientId })}
    />
  );

  return (
    <Screen footer={isSupervisor ? setLimits : null} subtitle={useClientName(clientId)} title={t('readings:title')}>
      <BowelGapNotice clientId={clientId} />
      {result.complete ? null : <NotDownloaded downloading={result.downloading} />}
      <RowGroup>
        {READING_TYPES.map((type) => (
          <LatestReadingRow
            key={type}
            clientId={clientId}
            latest={latestReading(result.records, type)}
            readingType={type}
          />
        ))}
      </RowGroup>
      <Text variant="detail">{t('readings:latestSince', { date: format.date(from) })}</Text>
      <ProtocolsRow clientId={clientId} />
    </Screen>
  );
}
