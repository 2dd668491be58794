import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hoursBetween } from '#domain/pay/hours.js';
import { timeSheet } from '#domain/visits/time-sheet.js';
import { Row } from '#src/components/layout/row.jsx';
import { PaidStat } from '#src/components/pay/paid-stat.jsx';
import { PaySummary } from '#src/components/pay/pay-summary.jsx';
import { TimeEntryCard } from '#src/components/pay/time-entry-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { usePaidTime } from '#src/pay/use-paid-time.js';
import { useTimeWorked } from '#src/visits/use-time-worked.js';

import { DayHeading } from './day-heading.jsx';
import { HoursStat } from './hours-stat.jsx';
import { RequestCard } from './request-card.jsx';
import { VisitCard } from './visit-card.jsx';

/** A period's visits, requests and time entries by day, under `filters` and the period's totals. */
export function TimeSheet({ userId, clientId, period, names, filters, footer }) {
  const { t } = useTranslation();
  const { user, agency } = useAccount();
  const { timezone } = agency;
  const today = useToday();
  const worked = useTimeWorked({ userId, clientId, ...period });
  const { result, visits, requests, counted, requested } = worked;
  // Pay belongs to a worker, so one client's list has none.
  const paid = usePaidTime(clientId ? null : { userId, ...period });
  const timeEntries = paid.entries;
  const rows = useMemo(
    () =>
      timeSheet({ visits, requests, timeEntries }, period, timezone).flatMap(({ day, entries }) => [
        { id: day, day, visitsOfDay: entries.flatMap(({ visit }) => visit ?? []) },
        ...entries.map((entry) => ({ ...entry, day })),
      ]),
    [visits, requests, timeEntries, period, timezone],
  );

  function renderRow({ item: { day, visit, ms, request, timeEntry, ofVisit, counts, visitsOfDay }, index }) {
    if (timeEntry) return <TimeEntryCard counts={counts} day={day} entry={timeEntry} named={!userId} visit={ofVisit} />;
    if (visit) return <VisitCard day={day} ms={ms} names={names} visit={visit} />;
    if (request) return <RequestCard day={day} ms={ms} names={names} request={request} />;

    return (
      <DayHeading
        clientId={clientId}
        counted={result.complete ? (counted[day] ?? 0) : null}
        day={day}
        paid={paid.pay?.days[day]}
        requested={requested[day]}
        startsOpen={index === 0 && (userId === user.id || Boolean(clientId))}
        today={today}
        userId={userId}
        visits={visitsOfDay}
      />
    );
  }

  return (
    <RecordList
      data={rows}
      empty={{ icon: 'calendar-blank-outline', title: t('history:empty.title'), message: t('history:empty.message') }}
      footer={footer}
      header={
        <>
          {filters}
          {rows.length > 0 ? (
            <Row wrap gap="md">
              <HoursStat
                hours={hoursBetween(worked, period)}
                label={t('history:counted')}
                result={result}
                tone="primary"
              />
              {clientId ? null : <PaidStat paid={paid} period={period} />}
            </Row>
          ) : null}
          {paid.pay ? <PaySummary pay={paid.pay} period={period} /> : null}
        </>
      }
      isOpen={({ visit, timeEntry }, { id }) => Boolean(id) && (timeEntry ?? visit)?.id === id}
      renderItem={renderRow}
      result={result}
    />
  );
}
