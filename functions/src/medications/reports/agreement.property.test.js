import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';

import { addDays, dayOf, daysFrom, HOUR, MINUTE, monthOf, timeOf } from '../../../../domain/calendar/days.js';
import { doseRecord, omissionRecord } from '../../../../domain/medications/dose-record.js';
import { slotsBetween } from '../../../../domain/medications/dose-slots.js';
import { gridSections } from '../../../../domain/medications/grid-sections.js';
import { monthGrid } from '../../../../domain/medications/month-grid.js';
import {
  awaitsEntry,
  chartSlots,
  statusOf,
  versionShown,
  wasGiven,
} from '../../../../domain/medications/slot-status.js';
import { versionsOnArrival } from '../../../../domain/orders/order-arrival.js';
import { withStop, withVersion } from '../../../../domain/orders/order-versions.js';
import { stillCounts } from '../../../../domain/records/voiding.js';
import { anyAmounts, anyDays, changedVersion } from '../../../../tests/support/order-arbitraries.js';
import { fhirWriter } from '../../reports/fhir/bundle.js';
import { doseResources, orderResources } from '../../reports/fhir/medications.js';
import { clockOf } from '../../reports/format.js';
import { formatTime } from './format-doses.js';
import { orderGrids } from './order-grids.js';

const RUNS = { seed: 2611, numRuns: 150 };
const STEP = 10 * MINUTE;
const AUTHOR = { userId: 'maria', authorName: 'Maria Delgado' };

// Each starts two days before the clocks change there, and early enough in its month for every step to fall inside it.
const place = fc.constantFrom(['America/New_York', Date.UTC(2026, 2, 6)], ['America/Santiago', Date.UTC(2026, 3, 3)]);
const clockTime = fc.nat(47).map((half) => new Date(half * 30 * MINUTE).toISOString().slice(11, 16));
const times = fc.uniqueArray(clockTime, { minLength: 1, maxLength: 3 });
const steps = (min, max) => fc.integer({ min, max }).map((count) => count * STEP);

const change = fc.record(
  {
    times,
    amounts: anyAmounts,
    strength: fc.constantFrom('1 mg', '2 mg'),
    days: anyDays,
  },
  { requiredKeys: [] },
);

const recording = fc.record({
  type: fc.constant('record'),
  outcome: fc.constantFrom('given', 'given', 'refused', 'omitted'),
  // How many of the order's changes the phone has not heard of, and which of the nearest slots is tapped.
  unheard: fc.constantFrom(0, 0, 1, 2),
  choice: fc.constantFrom(0, 0, 1, 2),
  ago: fc.oneof(fc.constant(0), steps(0, 12)),
});

const action = fc.oneof(
  // With a lead it waits to begin, or was made earlier by a supervisor without signal.
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('change'), change, lead: fc.oneof(fc.constant(0), steps(-12, 12)) }),
  },
  { weight: 5, arbitrary: recording },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('stop', 'void') }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constantFrom('hold', 'away'), lead: steps(-9, 9), length: steps(1, 30) }),
  },
);

// Each step happens some minutes after the last, or within an hour and a half of the next dose.
const script = fc.array(fc.record({ nearNextDose: fc.option(steps(-9, 9), { freq: 2 }), action }), {
  minLength: 6,
  maxLength: 10,
});

const chartOn = (state, day, order = state.order) => chartSlots({ ...state, orders: [order], from: day, to: day });

function record(state, { outcome, unheard, choice, ago }) {
  const { now, timezone } = state;
  const order = state.copies.at(-1 - unheard) ?? state.order;
  const near = [-1, 0, 1].flatMap((offset) => chartOn(state, addDays(dayOf(now, timezone), offset), order));
  const free = near.filter(({ entry, omission }) =>
    outcome === 'given' ? entry?.status !== 'given' : !entry && !omission,
  );
  const slot = sortBy(free, ({ scheduledAt }) => Math.abs(scheduledAt - now))[choice];
  const made = { id: `record${state.entries.length + state.omissions.length}`, createdAt: now, ...AUTHOR };

  if (!slot) return;
  if (outcome === 'omitted')
    state.omissions.push(omissionRecord(slot, versionShown(slot, now), { ...made, reason: 'noStock' }));
  else state.entries.push(doseRecord({ order, slot, timezone }, { ...made, status: outcome, givenAt: now - ago }));
}

function reviseOrder(state, versions) {
  state.order = { ...state.order, versions: versionsOnArrival({ id: 'o', versions }, state.order, state) };
  state.copies.push(state.order);
}

function placeHold({ holds, now }, { type, lead, length }) {
  holds.push({ id: `hold${holds.length}`, clientId: 'c', kind: type, startAt: now + lead, endAt: now + lead + length });
}

const ACTIONS = {
  record,
  change: (state, step) =>
    reviseOrder(
      state,
      withVersion(
        state.order,
        changedVersion(state.order, step.change, dayOf(state.now, state.timezone)),
        state.now + step.lead,
        state.timezone,
      ),
    ),
  stop: (state) => reviseOrder(state, withStop(state.order, state.now)),
  hold: placeHold,
  away: placeHold,
  void: ({ entries }) => entries.length > 0 && entries.push({ ...entries.pop(), voided: true }),
};

// Each view is read into the same lines: "2026-03-07 8:00 AM Warfarin 1 mg 5 given".
const lineOf = (day, time, drug, dose, outcome) => [day, time, drug, dose, outcome].join(' ');
const outcomeOf = ({ status }) => status ?? 'omitted';
const versionLine = (day, time, { strength, dose }, outcome) =>
  lineOf(day, formatTime(time), `Warfarin ${strength}`, dose, outcome);
const savedLine = (one, timezone) =>
  versionLine(one.day, timeOf(one.scheduledAt, timezone), one.ordered, outcomeOf(one));

const gridLines = ({ days, rows }) =>
  rows.flatMap(({ time, version, cells }) =>
    cells.flatMap((cell, index) => {
      const outcomes = cell?.status === 'overdue' ? ['missed'] : (cell?.marks ?? []).map(({ kind }) => kind);

      return outcomes.map((outcome) => versionLine(days[index], time, version, outcome));
    }),
  );

function pdfLines(grid, { order, timezone }) {
  const outcomes = { MD: 'given', 'MD\nref': 'refused', 'MD\nomit': 'omitted', '?': 'missed' };
  const sections = gridSections(grid, { orders: [order], timezone });
  const tables = orderGrids(sections, { days: grid.days, timezone, clock: clockOf(timezone) });

  return tables.flatMap(([{ table }]) => {
    const [[{ stack: band }], , ...rows] = table.body;

    return rows.flatMap(([time, ...cells]) =>
      cells.flatMap(({ text }, index) =>
        (text.match(/MD(\n[a-z]+)?|\?|dbl/g) ?? []).map((mark) =>
          lineOf(grid.days[index], time.text, band[0].text[0].text, parseFloat(band[1]), outcomes[mark]),
        ),
      ),
    );
  });
}

function fhirLines(state) {
  const found = { ...state, orders: [state.order], addenda: [] };
  const writer = fhirWriter({ id: 'a', timezone: state.timezone }, { id: 'c' });
  const requests = orderResources(found, state, writer);
  const standing = doseResources(found, writer).filter(({ status }) => status !== 'entered-in-error');
  const records = [...state.entries, ...state.omissions].filter(stillCounts);

  return standing.map((administration, index) => {
    const { medicationCodeableConcept: drug, request, dosage, statusReason, note, effectiveDateTime } = administration;
    const noted = (label) => note.find(({ text }) => text.startsWith(label))?.text.slice(label.length);
    const due = noted('Scheduled for: ') ?? effectiveDateTime;
    const linked = request && requests.find(({ id }) => request.reference.endsWith(id));
    const amounts = linked?.dosageInstruction.map(({ doseAndRate }) => doseAndRate[0].doseQuantity.value);
    const ordered = linked
      ? amounts.find((amount) => amount === records[index].ordered.dose)
      : parseFloat(noted('Ordered as: '));
    const outcome = dosage ? dosage.dose.value === ordered && 'given' : statusReason[0].coding ? 'refused' : 'omitted';

    return lineOf(due.slice(0, 10), formatTime(due.slice(11, 16)), drug.text, ordered, outcome);
  });
}

function check(state, start) {
  const { now, timezone, entries, omissions } = state;
  const month = monthOf(dayOf(start, timezone));
  // Day by day, as the client's Medications tab charts them.
  const slots = daysFrom(dayOf(start, timezone), addDays(dayOf(now, timezone), 2)).flatMap((day) =>
    chartOn(state, day),
  );
  const cardLine = (slot, outcome) =>
    versionLine(slot.day, timeOf(slot.scheduledAt, timezone), versionShown(slot, now), outcome);
  const standing = [...entries, ...omissions].filter(stillCounts);
  const saved = standing.map((one) => savedLine(one, timezone)).sort();
  const missed = slots.filter((slot) => statusOf(slot, now) === 'overdue').map((slot) => cardLine(slot, 'missed'));
  const grid = monthGrid({ ...state, orders: [state.order], month });

  for (const one of standing) {
    const [slot, ...twins] = slots.filter(({ id }) => id === one.slotId);
    const onTime = wasGiven(one) && Math.abs(one.givenAt - one.scheduledAt) <= HOUR;
    const repeats = (other) =>
      other.key === slot.key && awaitsEntry(other) && Math.abs(other.scheduledAt - one.givenAt) < 5 * HOUR;

    expect(twins).toEqual([]);
    expect(cardLine(slot, statusOf(slot, now))).toBe(savedLine(slot.entry ?? slot.omission, timezone));
    if (onTime) expect(slots.filter(repeats)).toEqual([]);
  }

  expect(gridLines(grid).sort()).toEqual([...saved, ...missed].sort());
  expect(pdfLines(grid, state).sort()).toEqual([...saved, ...missed].sort());
  expect(fhirLines(state).sort()).toEqual(saved);
}

test('no recorded dose moves or comes due again, and the cards, the grid, the PDF and FHIR agree', () => {
  let recorded = 0;

  fc.assert(
    fc.property(place, times, script, ([timezone, start], firstTimes, played) => {
      const fields = { drugName: 'Warfarin', strength: '1 mg', dose: 5, unit: 'mg', route: 'oral', times: firstTimes };
      const order = {
        id: 'o',
        clientId: 'c',
        versions: withVersion(null, { ...fields, startDate: '2026-01-01' }, start),
      };
      const state = { order, copies: [order], entries: [], omissions: [], holds: [], now: start, timezone };

      for (const { nearNextDose, action: step } of played) {
        const [next] =
          nearNextDose === null || state.order.versions.at(-1).stopped
            ? []
            : slotsBetween(state.order, state.now + HOUR, state.now + 50 * HOUR, timezone);

        state.now = Math.max(state.now + STEP, next ? next.scheduledAt + nearNextDose : 0);
        ACTIONS[step.type](state, step);
        check(state, start);
      }

      recorded += state.entries.length;
    }),
    RUNS,
  );
  expect(recorded).toBeGreaterThan(RUNS.numRuns);
}, 60_000);
