import sortBy from 'lodash/sortBy.js';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { fullName } from '#domain/clients/clients.js';
import { foldName } from '#domain/typing/fold-text.js';
import { Button } from '#src/components/button.jsx';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { TravelQuestion } from '#src/components/pay/travel-question.jsx';
import { Select } from '#src/components/select.jsx';
import { CaregiverFilter } from '#src/components/visits/caregiver-filter.jsx';
import { TimeSheet } from '#src/components/visits/time-sheet.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

const PRESETS = ['today', 'thisWeek', 'lastWeek', 'last30'];
const ONE_WORKER = ['clientName'];
const MANY_WORKERS = ['authorName', 'clientName'];

export function TimeHistoryScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { user, agency, isSupervisor } = useAccount();
  const today = useToday();
  const { from, to, clientId } = params;
  const range = useMemo(
    () => (from && to ? { from, to } : periods.thisWeek(today, agency.weekStart)),
    [from, to, today, agency.weekStart],
  );
  const chosen = params.userId === EVERYONE ? undefined : (params.userId ?? user.id);
  const period = useDeferredValue(range);
  const userId = isSupervisor ? chosen : user.id;

  return (
    <Screen scroll={false} title={t('history:title')}>
      <TimeSheet
        clientId={clientId}
        filters={
          <>
            {agency.payroll && userId === user.id ? (
              <Button
                compact
                icon="cash-clock"
                title={t('payroll:mine.title')}
                variant="outline"
                onPress={() => navigation.navigate(routes.myPay)}
              />
            ) : null}
            <DateRange presets={PRESETS} value={range} onChange={(days) => navigation.setParams(days)} />
            {isSupervisor ? (
              <CaregiverFilter value={userId} onChange={(id) => navigation.setParams({ userId: id ?? EVERYONE })} />
            ) : null}
            <ClientFilter
              period={period}
              userId={userId}
              value={clientId}
              onChange={(id) => navigation.setParams({ clientId: id })}
            />
            {userId && !clientId ? <TravelQuestion period={period} userId={userId} /> : null}
            {userId && userId !== user.id ? (
              <Button
                compact
                icon="plus"
                title={t('pay:add.ownTime')}
                variant="clear"
                onPress={() => navigation.navigate(routes.timeEntryEditor, { start: { userId } })}
              />
            ) : null}
          </>
        }
        footer={
          userId === user.id ? (
            <Button
              compact
              icon="calendar-plus"
              title={t('history:request.unclocked')}
              variant="clear"
              onPress={() => navigation.navigate(routes.timeRequest)}
            />
          ) : null
        }
        names={userId ? ONE_WORKER : MANY_WORKERS}
        period={period}
        userId={userId}
      />
    </Screen>
  );
}

// The filter also takes names from the worker's visits, because a client she no longer serves is not on her phone.
function ClientFilter({ userId, period, value, onChange }) {
  const { t } = useTranslation();
  const clients = useRecords('clients').records;
  const visits = useRecords('visits', userId ? { userId, ...period } : null).records;
  const options = useMemo(() => {
    const names = new Map([
      ...visits.map((visit) => [visit.clientId, visit.clientName]),
      ...clients.map((client) => [client.id, fullName(client)]),
    ]);

    return sortBy([...names], ([, name]) => foldName(name)).map(([id, label]) => ({ value: id, label }));
  }, [clients, visits]);

  return (
    <Select
      label={t('clock:picker.label.clientId')}
      options={[{ value: EVERYONE, label: t('history:allClients') }, ...options]}
      value={value ?? EVERYONE}
      onChange={(id) => onChange(id === EVERYONE ? undefined : id)}
    />
  );
}
