import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { checklistsAmong } from '#domain/medications/checklist.js';
import { asNeededOrders, roundSlots } from '#domain/medications/round.js';
import { awaitsEntry, chartSlots, statusOf } from '#domain/medications/slot-status.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { DayStrip } from '#src/components/day-strip.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Loading } from '#src/components/loading.jsx';
import { AsNeededCard } from '#src/components/medications/as-needed-card.jsx';
import { ChecklistButton } from '#src/components/medications/checklist-button.jsx';
import { ClientMedicationLinks } from '#src/components/medications/client-medication-links.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { PatchCard } from '#src/components/medications/patch-card.jsx';
import { SlotCard } from '#src/components/medications/slot-card.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { holdLabel } from '#src/medications/dose-words.js';
import { shownSlotStatus } from '#src/medications/shown-slot-status.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';
import { useDoseTime } from '#src/medications/use-dose-time.js';
import { usePatchesOn } from '#src/medications/use-patches.js';
import { useRareSlots } from '#src/medications/use-rare-slots.js';
import { routes } from '#src/navigation/routes.js';

const DAYS_AHEAD = 14;

export function ClientMedicationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { isSupervisor } = useAccount();
  const today = useToday();
  const [chosen, setChosen] = useState(route.params.day ?? null);
  const day = chosen ?? today;
  const records = useDoseRecords({ clientId, from: day, to: day });
  const { orders, holds, loading, complete } = records;
  const slots = useMemo(() => (records.loading ? [] : chartSlots({ ...records, from: day, to: day })), [records, day]);
  const rare = useRareSlots(orders, { today, to: addDays(today, -1) });
  const patches = usePatchesOn(orders, clientId);
  const now = useDoseTime({ slots: [...rare, ...slots], orders, holds, patches });
  const carried = day === today ? roundSlots(rare.filter(awaitsEntry), { ...records, now, today }) : [];
  const offered = day === today && !records.client?.archived ? asNeededOrders(orders, now, records.timezone) : [];
  const taken = sortBy(
    records.entries.filter((entry) => !entry.slotId && entry.day === day),
    'givenAt',
  );
  const hasAsNeeded = offered.length + taken.length > 0;
  const hold = holdAt(holdPeriods(holds), { clientId }, now);
  const open = (name) => () => navigation.navigate(name, { clientId });

  return (
    <Screen headerless>
      <DayStrip
        max={addDays(today, DAYS_AHEAD)}
        value={day}
        onChange={(next) => setChosen(next === today ? null : next)}
      />
      {hold ? (
        <Notice
          action={{ title: t('medications:client.seeHold'), onPress: open(routes.holdEditor) }}
          icon="pause-circle-outline"
          message={t('medications:client.held')}
          title={holdLabel(t, hold)}
        />
      ) : null}
      {loading ? <Loading /> : null}
      {loading || complete ? null : <NotDownloaded downloading={records.downloading} />}
      {day === today && patches.length > 0 ? (
        <Section title={t('medications:round.section.patches')}>
          {patches.map((patch) => (
            <PatchCard key={patch.id} now={now} patch={patch} today={today} />
          ))}
        </Section>
      ) : null}
      {carried.length > 0 ? (
        <Section title={t('orders:list.stillToGive')}>
          {carried.map((slot) => (
            <SlotCard key={slot.id} day={day} now={now} slot={slot} status={statusOf(slot, now)} today={today} />
          ))}
        </Section>
      ) : null}
      {slots.length > 0 ? (
        <Section title={t('medications:round.scheduled')}>
          {checklistsAmong(slots.filter((slot) => shownSlotStatus(slot, { now, complete }) === 'due')).map(
            (checklist) => (
              <ChecklistButton key={checklist.scheduledAt} checklist={checklist} />
            ),
          )}
          {slots.map((slot) => (
            <SlotCard
              key={slot.id}
              day={day}
              now={now}
              slot={slot}
              status={shownSlotStatus(slot, { now, complete })}
              today={today}
            />
          ))}
        </Section>
      ) : null}
      {hasAsNeeded ? (
        <Section title={t('medications:asNeeded.title')}>
          {offered.map((order) => (
            <AsNeededCard key={order.id} holds={holds} now={now} order={order} />
          ))}
          {taken.map((entry) => (
            <EntryCard key={entry.id} day={day} entry={entry} today={today} />
          ))}
        </Section>
      ) : null}
      {!loading && complete && slots.length + carried.length === 0 && !hasAsNeeded ? (
        <EmptyState
          action={
            isSupervisor
              ? { icon: 'plus', title: t('medications:client.addOrder'), onPress: open(routes.orderEditor) }
              : undefined
          }
          icon="pill"
          message={t('medications:client.emptyHint')}
          title={t('medications:client.empty')}
        />
      ) : null}
      <ClientMedicationLinks clientId={clientId} orders={orders} />
    </Screen>
  );
}
