import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { changedSince } from '#domain/medications/dose-readings.js';
import { Card } from '#src/components/card.jsx';
import { Text } from '#src/components/text.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { breachLines, readingLabel, valueLabel } from '#src/readings/reading-words.js';

function ReadingTaken({ kept, clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { clientId, id: kept.id, day: kept.day };
  const reading = useRecord('readings', params).record;
  const label = readingLabel(t, kept);

  function change() {
    if (!changedSince(kept, reading)) return null;

    return reading.voided
      ? t('dosing:reading.voided', { reason: reading.voidReason })
      : t('dosing:reading.corrected', { value: valueLabel(t, reading) });
  }

  const warning = [change(), ...(reading ? breachLines(t, reading) : [])].filter(Boolean).join('\n');

  return (
    <Card label={[label, warning]} onPress={() => navigation.navigate(routes.reading, params)}>
      <Text variant="strong">{label}</Text>
      {warning ? (
        <Text color="danger" variant="label">
          {warning}
        </Text>
      ) : null}
    </Card>
  );
}

/** The readings that a dose or a "not given" record went by, and any later correction. Each opens on a tap. */
export function ReadingsTaken({ record: { readingsTaken, clientId } }) {
  return (readingsTaken ?? []).map((kept) => <ReadingTaken key={kept.id} clientId={clientId} kept={kept} />);
}
