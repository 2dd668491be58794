import { useState } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ClientVisitList } from '#src/components/visits/client-visit-list.jsx';
import { TimeSheet } from '#src/components/visits/time-sheet.jsx';
import { useVisitsOfClient } from '#src/groups/use-visits-of-client.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';

const PRESETS = ['last7', 'last30', 'last90'];
const NAMES = ['authorName'];

export function ClientVisitsScreen({ route: { params } }) {
  const today = useToday();
  const [period, setPeriod] = useState(periods.last30(today));
  const { isSupervisor } = useAccount();
  const visits = useVisitsOfClient({ clientId: params.clientId, ...period });
  // A time sheet has whole visits by the client on their punch, which is not a resident's own time in a group.
  const isInGroups = visits.records.some(({ stays }) => stays);
  const filters = <DateRange presets={PRESETS} value={period} onChange={setPeriod} />;

  return (
    <Screen headerless scroll={false}>
      {isSupervisor && !isInGroups ? (
        <TimeSheet clientId={params.clientId} filters={filters} names={NAMES} period={period} />
      ) : (
        <ClientVisitList filters={filters} result={visits} />
      )}
    </Screen>
  );
}
