import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy.js';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { waitingRequests } from '#domain/visits/requested-time.js';
import { lacksEnd } from '#domain/visits/visit-span.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

/**
 * Asks the worker for the end time of her latest visit that lacks one, since such a visit is unpaid. A visit whose end
 * she has already requested is skipped.
 */
export function UnendedVisits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const query = { userId: useAccount().user.id, ...periods.last30(useToday()) };
  const visits = useRecords('visits', query);
  const requests = useRecords('timeRequests', query);
  const waiting = waitingRequests(requests.records);
  const unasked = (visit) => lacksEnd(visit) && !waiting.some(({ visitId, outAt }) => visitId === visit.id && outAt);
  const visit = maxBy(visits.records.filter(unasked), 'inAt');

  if (!visit || requests.loading) return null;

  return (
    <Notice
      action={{
        title: t('clock:out.requestTrueTime'),
        onPress: () => navigation.navigate(routes.timeRequest, { id: visit.id, day: visit.day }),
      }}
      message={t('home:unended.message', { client: visit.clientName, day: format.day(visit.day) })}
      title={t('home:unended.title')}
      tone="warning"
    />
  );
}
