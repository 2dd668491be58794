import { makeStyles } from '@rneui/themed';
import intersection from 'lodash/intersection.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sortedClientIds } from '#domain/clients/client-ids.js';
import { clientVisits, wasPresent } from '#domain/groups/client-visits.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { sentence } from '#src/i18n/sentence.js';
import { paidInAll } from '#src/pay/pay-words.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/**
 * Heads a day of the time sheet with the hours of its visits, and what it is `paid`. The counts of doses and notes open on a tap, so that scrolling through
 * a year does not read those records.
 */
export const DayHeading = memo(function DayHeading({ day, today, counted, paid, requested, startsOpen, ...summary }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const [chosen, setChosen] = useState(null);
  const open = chosen ?? startsOpen;
  const title = format.nearDay(day, today);
  const total = counted === null ? null : format.duration(counted);
  const inAll = paid && paidInAll(t, format, paid);
  const asked = requested ? t('history:requestedTime', { time: words.signed(requested) }) : null;

  return (
    <Column gap="xs" style={styles.panel}>
      <Touchable
        aria-expanded={open}
        label={sentence([title, inAll, asked, total])}
        style={styles.line}
        onPress={() => setChosen(!open)}
      >
        <Column grow gap="xs">
          <Text variant="heading">{title}</Text>
          {inAll ? (
            <Text color="success" variant="label">
              {inAll}
            </Text>
          ) : null}
          {asked ? (
            <Text color="warning" variant="label">
              {asked}
            </Text>
          ) : null}
        </Column>
        <Text tabular color="primary" variant="heading">
          {total}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open ? <DaySummary day={day} {...summary} /> : null}
    </Column>
  );
});

function DaySummary({ day, userId, clientId, visits }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const regularIds = useRegularClientIds();
  const days = map(visits, 'day');
  const attendances = useRecords(
    'attendances',
    days.length > 0 ? { clientId, from: min(days), to: max(days) } : null,
  ).records;
  const cared = clientVisits(visits, attendances).filter(
    (one) => wasPresent(one) && (!clientId || one.clientId === clientId),
  );
  const query = careQuery();
  const doses = useRecords('medAdmins', query);
  const notes = useRecords('notes', query);

  // In a large program or agency, asking for nobody in particular would download that day's doses of every client. A phone
  // never has the whole agency's notes, so a day of everyone's visits counts only its clients.
  function careQuery() {
    const thatDay = { userId, from: day, to: day };
    const visitedIds = sortedClientIds(cared);

    if (clientId) return { ...thatDay, clientId };
    if (isSupervisor) return userId && visitedIds.length > 0 ? { ...thatDay, clientIds: visitedIds } : null;

    return regularIds
      ? { ...thatDay, clientIds: union(regularIds, intersection(visitedIds, user.clientIds)) }
      : thatDay;
  }

  function care() {
    if (!query) return [];
    if (doses.loading || notes.loading || doses.downloading || notes.downloading) return [t('common:loading')];
    if (!doses.complete || !notes.complete) return [t('history:summary.notDownloaded')];

    return [
      t('history:summary.doses', { count: doses.records.filter(({ voided }) => !voided).length }),
      t('history:summary.notes', { count: notes.records.length }),
    ];
  }

  return (
    <Text style={styles.summary} variant="detail">
      {[t('history:summary.clients', { count: uniqBy(cared, 'clientId').length }), ...care()].join(' · ')}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.card,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginRight: -spacing.xs,
    minHeight: sizes.target,
    paddingVertical: spacing.sm,
  },
  summary: { marginBottom: spacing.md, marginTop: -spacing.sm },
}));
