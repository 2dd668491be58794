import { useTranslation } from 'react-i18next';

import { visitIdOf } from '#domain/visits/requested-time.js';
import { timeOutcome } from '#domain/visits/time-outcome.js';
import { dailyTotals } from '#domain/visits/time-totals.js';
import { isClockedIn, needsTimes, startDay, visitLength } from '#domain/visits/visit-span.js';
import { Column } from '#src/components/layout/column.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { OverlapNotices } from '#src/components/visits/overlap-notices.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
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

  if (around.loading) return <Loading />;
  if (!around.complete) return <NotDownloaded downloading={around.downloading} />;

  const current = around.visits.find(({ id }) => id === visitIdOf(record));
  const { visit, impossible } = timeOutcome(item, decision, current, timezone);

  if (impossible) return <Notice message={t('review:refusal.impossibleTimes')} tone="danger" />;

  const day = visit ? startDay(visit, timezone) : record.day;
  const counted = [...around.visits.filter((one) => one !== current), ...(visit ? [visit] : [])];
  const dayTotal = format.duration(dailyTotals(counted, timezone)[day] ?? 0);
  const remarks = [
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
      : t('history:outcome.paid', { duration: format.duration(visitLength(visit)) });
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
