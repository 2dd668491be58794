import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { guardScreen } from '#src/errors/error-boundary.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

// On these pages a client or a worker is only a filter, which can be cleared there.
const FILTERED = [routes.schedule, routes.timeHistory, routes.reports, routes.auditTrail];

/** The desk's `screenLayout`. An address can name anything, so a page opens only once its client, worker and order are found. */
export const guardDeskScreen = ({ navigation, route, children }) =>
  guardScreen({
    navigation,
    children: FILTERED.includes(route.name) ? children : <NamedRecords params={route.params}>{children}</NamedRecords>,
  });

function NamedRecords({ params: { clientId, workerId, orderId } = {}, children }) {
  const { t } = useTranslation();
  const missing = [
    useRecord('clients', { id: clientId, withRemoved: true }),
    useRecord('users', { id: workerId, withRemoved: true }),
    useRecord('medOrders', { id: orderId, clientId, withRemoved: true }),
  ].find(({ id, record }) => id && !record);
  // A page that has opened stays, since it may hold something that was typed.
  const [hasOpened, setHasOpened] = useState(false);

  if (!missing && !hasOpened) setHasOpened(true);

  return missing && !hasOpened ? (
    <MissingRecord result={missing} title={t(`fields:entity.${missing.entity}`)} />
  ) : (
    children
  );
}
