import { useState } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { visitDaysFor } from '#domain/visits/visit-span.js';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ClientVisitList } from '#src/components/visits/client-visit-list.jsx';
import { TimeSheet } from '#src/components/visits/time-sheet.jsx';
import { useVisitsOfClient } from '#src/groups/use-visits-of-client.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

const PRESETS = ['last7', 'last30', 'last90'];
const NAMES = ['authorName'];

export function ClientVisitsScreen({
  route: {
    params: { clientId },
  },
}) {
  const today = useToday();
  const [period, setPeriod] = useState(periods.last30(today));
  const { isSupervisor } = useAccount();
  const visits = useVisitsOfClient({ clientId, ...period });
  const attended = useRecords('attendances', isSupervisor ? { clientId, ...visitDaysFor(period) } : null);
  // A time sheet has whole visits, which are not a resident's own time in a group, and it would read the agency's to find hers.
  const isInGroups = attended.records.length > 0 || visits.records.some(({ stays }) => stays);
  const filters = <DateRange presets={PRESETS} value={period} onChange={setPeriod} />;

  return (
    <Screen headerless scroll={false}>
      {isSupervisor && !isInGroups ? (
        <TimeSheet clientId={clientId} filters={filters} names={NAMES} period={period} />
      ) : (
        <ClientVisitList filters={filters} result={visits} />
      )}
    </Screen>
  );
}
