import { useState } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ClientVisitList } from '#src/components/visits/client-visit-list.jsx';
import { TimeSheet } from '#src/components/visits/time-sheet.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';

const PRESETS = ['last7', 'last30', 'last90'];
const NAMES = ['authorName'];

export function ClientVisitsScreen({ route: { params } }) {
  const today = useToday();
  const [period, setPeriod] = useState(periods.last30(today));
  const { isSupervisor } = useAccount();
  const filters = <DateRange presets={PRESETS} value={period} onChange={setPeriod} />;

  return (
    <Screen headerless scroll={false}>
      {isSupervisor ? (
        <TimeSheet clientId={params.clientId} filters={filters} names={NAMES} period={period} />
      ) : (
        <ClientVisitList clientId={params.clientId} filters={filters} period={period} />
      )}
    </Screen>
  );
}
