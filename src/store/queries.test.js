import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { daysFrom } from '#domain/calendar/days.js';
import { createBucketCache, MOST_IDLE_RECORDS } from '#src/storage/bucket-cache.js';

import { querySelectors } from './queries.js';
import { storageChanged, storageReducer } from './storage-slice.js';

const PERIOD = { from: '2026-06-01', to: '2026-06-10' };
const DAYS = daysFrom(PERIOD.from, PERIOD.to);
const A_DAY = MOST_IDLE_RECORDS / 2;

// A phone whose every day has one dose for each of thousands of clients.
function busyPhone() {
  let storage = storageReducer(undefined, storageChanged({ account: { user: { id: 'dana' } }, outbox: { items: [] } }));
  const cache = createBucketCache((buckets) => (storage = storageReducer(storage, storageChanged({ buckets }))));

  return {
    inMemory: () => new Set(Object.values(storage.buckets).flat()).size,

    readDays(status) {
      for (const day of DAYS) {
        const records = times(A_DAY, (number) => ({ id: day + number, clientId: `client${number}`, day, status }));

        cache.put([{ name: `medAdmins/all/${day}`, records }]);
      }
    },

    show(query) {
      const select = querySelectors('medAdmins', { ...PERIOD, ...query });

      return {
        close: cache.retain(select.names({ storage }), select.only),
        records: () => select.records({ storage }),
      };
    },
  };
}

const statuses = (screen) => screen.records().map(({ status }) => status);

test("a screen on one client stays whole and current without keeping the agency's days in memory", () => {
  const phone = busyPhone();
  const screen = phone.show({ clientId: 'client7' });

  for (const status of ['given', 'refused']) {
    phone.readDays(status);

    expect(statuses(screen)).toEqual(DAYS.map(() => status));
    expect(phone.inMemory()).toBeLessThan(MOST_IDLE_RECORDS + A_DAY);
  }
});

test('two screens on one query share what is left, and a later one gets nothing stale', () => {
  const phone = busyPhone();
  const [first, second] = times(2, () => phone.show({ clientId: 'client7' }));

  phone.readDays('given');
  first.close();

  expect(statuses(second)).toHaveLength(DAYS.length);

  second.close();
  phone.readDays('refused');

  expect(phone.show({ clientId: 'client7' }).records()).toBeNull();
});

test('a screen on the whole agency keeps all of it', () => {
  const phone = busyPhone();
  const screen = phone.show({});

  phone.readDays('given');

  expect(screen.records().length).toBe(DAYS.length * A_DAY);
});
