import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate.js';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { isSerious } from '#domain/handover/handover.js';
import { isAboutPatch } from '#domain/medications/patches.js';
import { wasGiven } from '#domain/medications/slot-status.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { isUrgent } from '#domain/review/review.js';
import { codeStatusLines, dietLines, riskLabels } from '#src/about/about-words.js';
import { ListRow } from '#src/components/list-row.jsx';
import { eventParams } from '#src/events/event-params.js';
import { eventLabel } from '#src/events/event-words.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { amountLabel, doseLabel, omissionLabel, readingsAndSite, removalLabel } from '#src/medications/dose-words.js';
import { entryParams, slotParams } from '#src/medications/use-open-slot.js';
import { useRound } from '#src/medications/use-round.js';
import { routes } from '#src/navigation/routes.js';
import { presentScheduleWords, scheduleWords } from '#src/orders/schedule-words.js';
import { readingLabel } from '#src/readings/reading-words.js';
import { SUPPLY_ICONS } from '#src/supplies/supply-words.js';
import { taskLabel, TASKS_ICON } from '#src/tasks/task-words.js';

const excerpt = (text) => text && truncate(text, { length: 140 });
const line = (...parts) => joinWithDots(parts);
const dayAndTime = (format, at, today) => `${format.nearDay(at, today)}, ${format.time(at)}`;

// Each kind of news in KINDS has an `icon`, the `place` that a tap opens, as [route, params], and its `lines` of
// detail. Some have a `nameOf` for their title. `timed` makes a kind whose detail starts with when it happened.
const timed = (icon, place, words = () => []) => ({
  icon,
  place,
  lines: ({ at, record }, t, format, today) => [
    line(dayAndTime(format, at, today), ...words(record, t, format).map(excerpt)),
  ],
});
const ofClient =
  (route, screen) =>
  ({ clientId }) => [route, { clientId, screen }];
const ofRecord =
  (route, idField = 'id') =>
  (record) => [route, entryParams({ ...record, id: record[idField] })];
const ofSlot = (slot) =>
  slot.entry ? [routes.dose, entryParams(slot.entry)] : [routes.administration, slotParams(slot)];

function orderLines({ kind, at, version, upcoming }, t, format, today) {
  const words = (one, wordsOfSchedule) =>
    one.stopped
      ? t('orders:state.stopped')
      : [`${doseLabel(format, one)}.`, wordsOfSchedule(t, format, one, today), excerpt(instructionsOf(one))]
          .filter(Boolean)
          .join(' ');
  const present = {
    orderStopped: dayAndTime(format, at, today),
    orderEnded: format.date(version.endDate),
  };

  return [
    present[kind] ?? t('profile:handover.orderNow', { order: words(version, presentScheduleWords) }),
    ...upcoming.map((next) =>
      t('profile:handover.orderLater', {
        time: format.dateTime(next.effectiveFrom),
        order: words(next, scheduleWords),
      }),
    ),
  ];
}

function holdLines({ record, until }, t, format) {
  const period = { from: format.dateTime(record.startAt), until: until < Infinity ? format.dateTime(until) : null };

  return [line(t(period.until ? 'profile:handover.between' : 'profile:handover.from', period), record.reason)];
}

const allergy = timed('alert-octagon-outline', ofClient(routes.client));
const order = { icon: 'prescription', place: ofClient(routes.orders), lines: orderLines };
const unreadableOrder = { ...order, lines: (news, t) => [t('versions:toReadOrder')] };
const hold = { icon: 'pause-circle-outline', place: ofClient(routes.holdEditor), lines: holdLines };
const endedHold = { ...hold, icon: 'play-circle-outline' };
const slot = timed('pill-off', ofSlot, ({ omission }, t) => [omission && omissionLabel(t, omission)]);
const goal = timed('flag-outline', ofClient(routes.client, routes.clientGoals));
const incident = timed('alert-outline', ofRecord(routes.incident), (one) => [
  (one.injury && one.notes) || one.behavior,
]);
const dose = timed('pill', ofRecord(routes.dose), (entry, t, format) => [
  entry.voided ? entry.voidReason : entry.reaction,
  ...(entry.flags ?? [])
    .filter((flag) => isUrgent(flag) && flag !== 'reaction')
    .map((flag) => t(`flags:${flag}.title`)),
  wasGiven(entry) && doseLabel(format, entry),
  readingsAndSite(t, entry),
  ...['refusalReason', 'prnReason', 'varianceReason', 'notes'].map((field) => entry[field]),
]);

const reading = {
  icon: 'heart-pulse',
  nameOf: readingLabel,
  place: ({ clientId, readingType }) => [routes.readingHistory, { clientId, readingType }],
  lines: ({ at, record, others }, t, format, today) => [
    line(dayAndTime(format, at, today), excerpt(record.voidReason ?? record.notes)),
    others > 0 && t('profile:handover.earlierReadings', { number: others }),
  ],
};

const event = {
  ...timed(
    'alarm-light-outline',
    (record) => [routes.event, eventParams(record)],
    ({ voidReason, whatHappened }) => [voidReason ?? whatHappened],
  ),
  nameOf: eventLabel,
};

const about = (icon, linesOf) => ({
  icon,
  place: ofClient(routes.about),
  lines({ at, record }, t, format, today) {
    const text = line(...linesOf(t, record).map(excerpt));

    return [text ? t('about:news.now', { text }) : t('about:news.nothing'), dayAndTime(format, at, today)];
  },
});

const waiting = (icon, tab) => ({
  icon,
  place: ofClient(routes.client, tab),
  lines: ({ at, record }, t, format, today) => [
    line(dayAndTime(format, at, today), record.text),
    t('profile:handover.waiting', { name: record.authorName }),
  ],
});

const KINDS = {
  ...{ allergyAdded: allergy, allergyRemoved: allergy },
  ...{ orderAdded: order, orderChanged: order, orderChanging: order, orderStopped: order, orderEnded: order },
  ...{ hold, away: hold, holdEnded: endedHold, awayEnded: endedHold, holdVoided: endedHold, awayVoided: endedHold },
  ...{ missed: slot, unknownDose: { ...slot, icon: 'help-circle-outline' }, omitted: slot },
  ...{ reaction: dose, unsafeDose: dose, asNeeded: dose, doseVoided: dose, doseRemark: dose },
  ...{ goalAdded: goal, goalChanged: goal, goalEnded: goal },
  ...{ incident, injury: incident },
  ...{ reading, outsideLimits: reading, seizure: reading, readingVoided: reading },
  ...{ seriousEvent: event, eventVoided: event },
  eventWaiting: { ...waiting('alarm-light-outline'), nameOf: (t, { what }) => eventLabel(t, { eventType: what }) },
  readingWaiting: { ...waiting('heart-pulse'), nameOf: (t, report) => readingLabel(t, report.reading) },
  codeStatusChanged: about('heart-pulse', codeStatusLines),
  risksChanged: about('alert-outline', riskLabels),
  dietChanged: about('silverware-fork-knife', dietLines),
  refused: { ...dose, icon: 'pill-off' },
  refusedButTaken: dose,
  allergyWaiting: waiting('alert-octagon-outline'),
  reactionWaiting: waiting('pill', routes.clientMedications),
  injuryWaiting: waiting('alert-outline', routes.clientBehavior),
  stopWaiting: waiting('pause-circle-outline', routes.clientMedications),
  asNeededTwice: { ...dose, icon: 'pill-multiple' },
  givenAgainstNurse: { ...slot, icon: 'pill' },
  doubleDose: timed('pill-multiple', ofSlot, ({ entries }) => entries.filter(wasGiven).map((one) => one.authorName)),
  followUp: timed('clipboard-pulse-outline', ofRecord(routes.dose, 'medAdminId'), (addendum, t, format) => [
    isAboutPatch(addendum) ? removalLabel(format, addendum) : addendum.text,
  ]),
  // It gives no figure, because its reader is about to count.
  countDiffers: timed(SUPPLY_ICONS.count, ofRecord(routes.supplyEntry), ({ authorName }) => [authorName]),
  supplyChanged: timed('package-variant', ofRecord(routes.supplyEntry), (entry, t, format) => [
    t(`fields:value.${entry.entryType}`),
    amountLabel(format, entry.quantity, entry.unit),
    entry.notes,
  ]),
  taskRefused: timed(TASKS_ICON, ofRecord(routes.taskResult), ({ notes }) => [notes]),
  note: timed('note-text-outline', ofClient(routes.client, routes.clientNotes), ({ text }) => [text]),
  waiverNote: timed('file-sign', ofRecord(routes.waiverNote), ({ response }) => [response]),
  addendum: timed('file-sign', ofRecord(routes.waiverNote, 'waiverNoteId'), ({ text }) => [text]),
};

/** One item of the hand-over card. */
export function NewsRow({ news }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { kind, record, version, change } = news;
  const { mustUpdate } = useRound();
  // The server names the kinds of waiting reports, and a later release may add one.
  const sort = KINDS[kind] ?? waiting('help-circle-outline');
  const { icon, place, lines, nameOf } = mustUpdate && sort === order ? unreadableOrder : sort;
  const subject = ['hold', 'stopWaiting'].includes(record.kind)
    ? t('orders:hold.everything')
    : (record.drugName ?? (record.taskType && taskLabel(record)) ?? record.type ?? record.authorName);
  const name = nameOf?.(t, record) ?? news.name ?? (version ? drugLabel(version) : subject);
  const changed =
    change && t('profile:handover.changedBy', { name: change.authorName, time: dayAndTime(format, change.at, today) });

  return (
    <ListRow
      danger={isSerious(news)}
      detail={[...lines(news, t, format, today), changed].filter(Boolean).join('\n')}
      icon={icon}
      title={t(`profile:handover.kind.${kind}`, { name })}
      onPress={() => navigation.navigate(...place(record))}
    />
  );
}
