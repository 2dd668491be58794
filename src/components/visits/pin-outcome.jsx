import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { pinOutcome } from '#domain/visits/pin-from-punch.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

// A phone keeps more days than this of the clients that it follows, so their counts need no signal.
const COUNTED_DAYS = 30;

/** How the recent visits at the `locations` of one place would be judged with its pin at `fix`. */
export function PinOutcome({ locations, fix }) {
  const { t } = useTranslation();
  const today = useToday();
  const { records, loading, complete, downloading } = useRecords('visits', {
    clientIds: uniq(map(locations, 'clientId')).sort(),
    from: addDays(today, 1 - COUNTED_DAYS),
    to: today,
  });
  const { onSite, outside, newlyOutside } = pinOutcome(records, locations, fix);

  if (loading) return <Loading />;

  return (
    <Section title={t('places:outcome.title', { days: COUNTED_DAYS })}>
      {complete ? (
        <RowGroup>
          <ValueRow label={t('places:outcome.onSite')} value={onSite} />
          <ValueRow label={t('flags:outsideRadius.title')} value={outside} />
        </RowGroup>
      ) : (
        <NotDownloaded downloading={downloading} />
      )}
      {newlyOutside > 0 ? (
        <Notice message={t('places:outcome.newlyOutside', { count: newlyOutside })} tone="danger" />
      ) : null}
      <Text variant="detail">{t('places:outcome.older')}</Text>
    </Section>
  );
}
