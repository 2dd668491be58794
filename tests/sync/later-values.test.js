import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { countTrials, rankGoals, successRate } from '#domain/goals/goal-rates.js';
import { holdNews } from '#domain/handover/handover-plan.js';
import { formatOfOrder } from '#domain/orders/order-format.js';
import { isFromLaterRelease } from '#domain/review/later-items.js';
import { inOrderOfUrgency, isRoutine } from '#domain/review/review.js';
import { FORMAT } from '#domain/versions/format.js';
import { unitAllowance } from '#domain/waiver/waiver-units.js';
import { features } from '#src/features.js';
import { i18n } from '#src/i18n/i18n.js';
import { FORMAT_KEY, upgradeFormat } from '#src/storage/formats.js';

import { createDisk } from './rig/disk.js';

test("a phone's storage has the format that its pushes name", async () => {
  const marker = createDisk().storage.open('journal');

  await upgradeFormat({}, marker, features.migrations);

  expect(await marker.getMany([FORMAT_KEY])).toEqual({ [FORMAT_KEY]: String(FORMAT) });
});

test('an unknown rounding gives no figure', () => {
  const visit = { id: 'visit', status: 'closed', inAt: 0, outAt: HOUR };

  expect(unitAllowance({ visit, program: { rounding: 'unheardOf' }, notes: [] })).toEqual({
    most: null,
    used: 0,
    left: null,
  });
});

test('a goal with an unknown result has no rate and no rank', () => {
  const counts = countTrials([{ result: 'success' }, { result: 'unheardOf' }]);

  expect([successRate(counts), rankGoals([{ id: 'goal', active: true }], { goal: counts })]).toEqual([null, []]);
});

test('an unknown kind of hold is news as a hold', () => {
  const holds = [{ id: 'hold', kind: 'unheardOf', startAt: 1 }];

  expect(holdNews({ holds, orders: [] }, { since: 0, now: 2 }, () => true)).toMatchObject([{ kind: 'hold' }]);
});

test('an unknown flag ranks above the routine ones, and is not cleared with them', () => {
  const items = ['held', 'unheardOf', 'doubleDose'].map((flag) => ({ flags: [flag] }));

  expect(inOrderOfUrgency(items)).toEqual(items.toReversed());
  expect(isRoutine(items[1])).toBe(false);
});

test("format 1's orders and Review items are understood, and the same items with unknown parts are not", () => {
  const stored = JSON.parse(readFileSync(new URL('formats/1.firestore.json', import.meta.url)));
  const [medOrders, conflicts, alerts] = ['medOrders', 'conflicts', 'alerts'].map((name) =>
    Object.entries(stored).flatMap(([path, one]) => (path.includes(`/${name}/`) ? [one] : [])),
  );
  const edit = conflicts.find(({ changes }) => changes);
  const later = [{ entity: 'unheardOf' }, { flags: ['unheardOf'] }, { changes: { ...edit.changes, unheardOf: 1 } }];

  expect(new Set(medOrders.map(formatOfOrder))).toEqual(new Set([1]));
  expect([...conflicts, ...alerts].filter(isFromLaterRelease)).toEqual([]);
  expect(later.map((parts) => isFromLaterRelease({ ...edit, ...parts }))).toEqual([true, true, true]);
});

test.for([
  ['flags:unheardOf.title', 'New kind of alert', 'Nuevo tipo de alerta'],
  ['fields:entity.unheardOf', 'New kind of record', 'Nuevo tipo de registro'],
  ['medications:status.unheardOf', 'Unknown (update Porchlight)', 'Desconocido (actualice Porchlight)'],
])('%s reads as unknown, and never as its key', ([key, ...words]) => {
  expect(['en', 'es'].map((lng) => i18n.t(key, { lng }))).toEqual(words);
});
