import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addDays } from '#domain/calendar/days.js';
import { isCharted } from '#domain/events/events.js';
import { Notice } from '#src/components/notice.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useRecords } from '#src/hooks/use-records.js';
import { recordReading } from '#src/readings/reading-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** The seizure chart counts readings and not reports, so this offers to record the reading of a seizure that has none. */
export function SeizureChartNotice({ event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { clientId, day, at, seizureSeconds } = event;
  const { records, loading, complete } = useRecords('readings', {
    clientId,
    from: addDays(day, -1),
    to: addDays(day, 1),
  });
  const { busy, run } = useAction(async () => {
    await dispatch(recordReading({ clientId, readingType: 'seizure', at, seizureSeconds }));
    toast(t('events:chart.added'));
  });

  if (loading || !complete || isCharted(event, records)) return null;

  return (
    <Notice
      action={{ busy, title: t('events:chart.add'), onPress: run }}
      icon="chart-bar"
      message={t('events:chart.missing')}
    />
  );
}
