import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { Button } from '#src/components/button.jsx';
import { eventParams } from '#src/events/event-params.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

/** Opens the report of a charted seizure, so that it is not reported twice. With `mayReport` it starts one if there is none. */
export function SeizureReportButton({ reading: { clientId, day, at, seizureSeconds, notes }, mayReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, loading } = useRecords('seriousEvents', { clientId, from: day, to: day });
  const report = records.find(
    (event) => event.eventType === 'seizure' && !event.voided && Math.abs(event.at - at) < MINUTE,
  );
  const start = { eventType: 'seizure', at, seizureSeconds, whatHappened: notes };
  const place = report ? [routes.event, eventParams(report)] : [routes.eventEditor, { clientId, start }];

  if (loading || !(report || mayReport)) return null;

  return (
    <Button
      icon="alarm-light-outline"
      title={report ? t('events:open') : t('events:add')}
      variant="outline"
      onPress={() => navigation.navigate(...place)}
    />
  );
}
