import partition from 'lodash/partition.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { isSerious } from '#domain/handover/handover.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { AfterDosesLoad } from '#src/components/medications/after-doses-load.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { HANDOVER_DAYS, useHandover } from '#src/handover/use-handover.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { NewsRow } from './news-row.jsx';

const FIRST_SHOWN = 4;
const STALE_AFTER = 15 * MINUTE;

/**
 * The hand-over card: what has happened to a visit's client that the worker has not yet been shown. `children` is the
 * running visit's card, which fills a small screen, so serious news goes above that card and the rest below. In a group
 * visit, the serious news of the `housemates`, which are ClientVisits, goes above it too.
 */
export function HandoverCard({ visit, housemates = [], children }) {
  return (
    <AfterDosesLoad fallback={children}>
      {housemates.map((one) => (
        <HousemateNews key={one.clientId} visit={one} />
      ))}
      <News visit={visit}>{children}</News>
    </AfterDosesLoad>
  );
}

// Only some of her news is drawn, so none of it counts as shown.
function HousemateNews({ visit }) {
  const { news } = useHandover(visit, { countsAsShown: false });

  return <SeriousNews news={news.filter(isSerious)} visit={visit} />;
}

function News({ visit, children }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const { news, loading, ...handover } = useHandover(visit);
  const isLost = !isSupervisor && !user.clientIds.includes(visit.clientId);
  const [serious, others] = partition(news, isSerious);
  const whose = visit.stays && visit.clientName;

  return (
    <>
      {isLost ? (
        <Notice
          icon="account-off-outline"
          message={t('profile:handover.lost.message')}
          title={t('profile:handover.lost.title', { name: visit.clientName })}
          tone="warning"
        />
      ) : null}
      <SeriousNews news={serious} visit={visit} />
      {children}
      {loading || isLost ? null : (
        <OtherNews {...handover} hasSerious={serious.length > 0} news={others} whose={whose} />
      )}
    </>
  );
}

function SeriousNews({ visit, news }) {
  const { t } = useTranslation();

  return news.length > 0 ? (
    <Section title={t('profile:handover.serious', { name: visit.clientName })}>
      <RowGroup>
        {news.map((one) => (
          <NewsRow key={one.key} news={one} />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}

function OtherNews({ news, whose, hasSerious, leftAt, syncedAt, cutShort, complete, downloading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [whole, setWhole] = useState(false);
  const shown = whole ? news : news.slice(0, FIRST_SHOWN);
  const isStale = syncedAt > 0 && now - syncedAt > STALE_AFTER;
  const isQuiet = complete && !isStale && news.length === 0;
  const quiet = hasSerious ? 'profile:handover.nothingElse' : 'profile:handover.nothing';

  if (isQuiet && !leftAt) return null;

  return (
    <Section title={joinWithDots([whose, leftAt ? t('profile:handover.title') : t('profile:handover.firstVisit')])}>
      {isStale ? (
        <Notice
          icon="cloud-clock-outline"
          message={t('profile:handover.stale.message', { time: format.dateTime(syncedAt) })}
          title={t('profile:handover.stale.title', { ago: format.relative(syncedAt, now) })}
          tone="warning"
        />
      ) : null}
      {news.length > 0 ? (
        <RowGroup>
          {shown.map((one) => (
            <NewsRow key={one.key} news={one} />
          ))}
          {shown.length < news.length ? (
            <ListRow
              icon="dots-horizontal"
              title={t('profile:handover.more', { number: news.length - shown.length })}
              onPress={() => setWhole(true)}
            />
          ) : null}
        </RowGroup>
      ) : null}
      {isQuiet ? <Text color="muted">{t(quiet, { time: format.dateTime(leftAt) })}</Text> : null}
      {complete && !isStale && syncedAt > 0 && syncedAt < Infinity ? (
        <Text variant="detail">{t('profile:handover.asOf', { time: format.time(syncedAt) })}</Text>
      ) : null}
      {cutShort ? <Text variant="detail">{t('profile:handover.cutShort', { days: HANDOVER_DAYS })}</Text> : null}
      {complete ? null : <NotDownloaded downloading={downloading} />}
    </Section>
  );
}
