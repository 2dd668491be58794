import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { paidDays, paidInVisit } from '#domain/pay/paid-time.js';
import { visitIdOf } from '#domain/visits/requested-time.js';
import { timeOutcome } from '#domain/visits/time-outcome.js';
import { isClockedIn, needsTimes, startDay } from '#domain/visits/visit-span.js';
import { Column } from '#src/components/layout/column.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { OverlapNotices } from '#src/components/visits/overlap-notices.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { jointState } from '#src/hooks/use-records.js';
import { usePayRecords } from '#src/pay/use-paid-time.js';
import { useTimeAround } from '#src/visits/use-time-around.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** The hours that will be paid after one decision on a visit or a time request. */
export function TimeOutcome({ item, decision }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const { timezone } = useAccount().agency;
  const { record } = item;
  const around = useTimeAround(record);
  const pay = usePayRecords({ userId: record.userId, from: record.day, to: addDays(record.day, 1) });
  const { loading, complete, downloading } = jointState([around, pay]);

  if (loading) return <Loading />;
  if (!complete) return <NotDownloaded downloading={downloading} />;

  const current = around.visits.find(({ id }) => id === visitIdOf(record));
  const { visit, impossible } = timeOutcome(item, decision, current, timezone);

  if (impossible) return <Notice message={t('review:refusal.impossibleTimes')} tone="danger" />;

  const day = visit ? startDay(visit, timezone) : record.day;
  const counted = [...around.visits.filter((one) => one !== current), ...(visit ? [visit] : [])];
  const dayTotal = format.duration(paidDays({ visits: counted, entries: pay.entries }, timezone)[day]?.ms ?? 0);
  const { ms, sleep } = visit ? paidInVisit(visit, pay.entries, timezone) : {};
  const remarks = [
    sleep > 0 && t('pay:effect.withoutSleep', { time: format.duration(sleep) }),
    current?.deleted && t(visit ? 'history:outcome.restored' : 'history:outcome.staysRemoved'),
    item.entity === 'timeRequests' && decision === 'apply' && !record.withdrawn && t('history:outcome.stillToApprove'),
    !(visit && isClockedIn(visit)) &&
      t('history:outcome.dayTotal', { name: record.authorName, day: format.day(day), duration: dayTotal }),
  ];

  function headline() {
    if (!visit) return t('history:outcome.nothingPaid');
    if (isClockedIn(visit)) return t('history:outcome.goesOn');

    return needsTimes(visit)
      ? t('history:outcome.needsTimes')
      : t('history:outcome.paid', { duration: format.duration(ms) });
  }

  return (
    <>
      <Column gap="xs">
        <Text tabular variant="heading">
          {headline()}
        </Text>
        {visit ? <Text tabular>{words.span(visit, day)}</Text> : null}
        <Text variant="detail">{remarks.filter(Boolean).join('\n')}</Text>
      </Column>
      {visit ? <OverlapNotices opens around={around} visit={visit} /> : null}
    </>
  );
}
