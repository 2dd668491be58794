import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { followUpAt } from '#domain/medications/follow-ups.js';
import { removalStatus } from '#domain/medications/patches.js';
import { asNeededOrders } from '#domain/medications/round.js';
import { foldName } from '#domain/typing/fold-text.js';
import { FilterChips } from '#src/components/filter-chips.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { DoseRows } from '#src/components/medications/dose-rows.jsx';
import { RecordedTwice } from '#src/components/medications/recorded-twice.jsx';
import { ReminderNotice } from '#src/components/reminders/reminder-notice.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { clientRows, sectionRows } from '#src/medications/round-rows.js';
import { shownSlotStatus } from '#src/medications/shown-slot-status.js';
import { useRound } from '#src/medications/use-round.js';

// The round's section for each slot status that shares one. Any other status has a section of its own name.
const SHARED_SECTIONS = { omitted: 'done', byFamily: 'others', byClient: 'others' };
const SEARCH_FROM_CLIENTS = 12;

function rowsOf(round, view, search) {
  const { clientsById, now } = round;
  const words = foldName(search);
  const found = new Set(
    round.clients.filter((one) => !words || foldName(fullName(one)).includes(words)).map(({ id }) => id),
  );
  const shown = (record) => (round.listsProgram || round.inScope(record)) && found.has(record.clientId);

  if (view === 'asNeeded') {
    const orders = round.orders.filter((order) => shown(order) && !clientsById.get(order.clientId).archived);

    return clientRows('order', asNeededOrders(orders, now, round.timezone), clientsById);
  }

  const slots = groupBy(round.listedSlots.filter(shown), (slot) => {
    const status = shownSlotStatus(slot, round);

    // An entry settles its slot, also with a status that a later release added.
    return slot.entry ? 'done' : (SHARED_SECTIONS[status] ?? status);
  });
  const section = (name) => sectionRows(name, 'slot', slots[name], clientsById);
  const followUps = round.followUps.filter((entry) => shown(entry) && followUpAt(entry) <= now);
  const [laterPatches, duePatches] = partition(
    round.patches.filter((patch) => shown(patch) && patch.removeAt < now + DAY),
    (patch) => removalStatus(patch, now) === 'pending',
  );

  return [
    // An old patch comes off before a new one goes on.
    ...sectionRows('patches', 'patch', duePatches, clientsById),
    ...['overdue', 'unknown', 'due'].flatMap(section),
    ...sectionRows('followUps', 'followUp', followUps, clientsById),
    ...section('pending'),
    ...sectionRows('laterPatches', 'patch', laterPatches, clientsById),
    ...['held', 'others', 'cancelled', 'done'].flatMap(section),
  ];
}

export function RoundScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useRound();

  return (
    <Screen scroll={false} subtitle={format.longDay(today)} title={t('medications:title')}>
      <RoundList />
    </Screen>
  );
}

function RoundList() {
  const { t } = useTranslation();
  const round = useRound();
  const [view, setView] = useState('scheduled');
  const [typed, setTyped] = useState('');
  const { chosen, choices } = round;
  const searchable = chosen === 'everyone' && round.clients.length >= SEARCH_FROM_CLIENTS;
  const search = useDeferredValue(searchable ? typed : '');
  const rows = useMemo(() => rowsOf(round, view, search), [round, view, search]);

  return (
    <DoseRows
      empty={
        search
          ? { icon: 'magnify', title: t('common:noMatches') }
          : {
              icon: 'pill',
              title: t(`medications:round.empty.${view}`),
              message: t(`medications:round.emptyHint.${chosen}`),
            }
      }
      header={
        <>
          <RecordedTwice />
          {round.hasReminders ? <ReminderNotice /> : null}
          <Segmented
            label={t('medications:round.views')}
            options={[
              { value: 'scheduled', label: t('medications:round.scheduled') },
              { value: 'asNeeded', label: t('medications:asNeeded.title') },
            ]}
            value={view}
            onChange={setView}
          />
          {choices.length > 1 ? (
            <FilterChips
              label={t('medications:round.scope')}
              options={choices.map((value) => ({
                value,
                icon: value === 'here' ? 'home-outline' : undefined,
                label: t(`medications:round.${value}`),
              }))}
              value={chosen}
              onChange={round.choose}
            />
          ) : null}
          {searchable ? <SearchBox label={t('medications:round.search')} value={typed} onChange={setTyped} /> : null}
        </>
      }
      rows={rows}
    />
  );
}
