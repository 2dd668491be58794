import sortBy from 'lodash/sortBy.js';

import { createRandom } from '#dev/seed/random.js';
import { DAY, MINUTE } from '#domain/calendar/days.js';
import { limitsFor } from '#domain/readings/reading-limits.js';
import { checkBowelGap } from '#functions/readings/bowel-alerts.js';

const LIMITS = {
  eleanor: { systolicLow: 100, systolicHigh: 160, diastolicHigh: 100, pulseLow: 55, glucoseLow: 70, glucoseHigh: 250 },
  walter: { oxygenLow: 90, weightHigh: 192, temperatureHigh: 100.4 },
  jose: { seizureSecondsHigh: 300, bowelDays: 3 },
  mei: { bowelDays: 3 },
};

// Eleanor's blood pressure was high two days ago, and Mei has had no bowel movement for four days. Both wait in Review.
const routines = (random) => [
  {
    ...{ clientId: 'eleanor', readingType: 'bloodPressure', around: '07:55', on: () => true },
    values: (ago) =>
      ago === 2
        ? { systolic: 172, diastolic: 96, notes: 'Had a headache. Called the on-call supervisor.' }
        : { systolic: random.between(124, 148), diastolic: random.between(72, 88) },
  },
  {
    ...{ clientId: 'eleanor', readingType: 'pulse', around: '07:56', on: (ago) => ago % 2 === 0 },
    values: () => ({ pulse: random.between(64, 82) }),
  },
  {
    ...{ clientId: 'eleanor', readingType: 'glucose', around: '07:50', on: (ago) => ago % 2 === 1 },
    values: (ago) => (ago === 15 ? { glucose: 64, notes: 'Gave her juice.' } : { glucose: random.between(98, 164) }),
  },
  {
    ...{ clientId: 'walter', readingType: 'oxygen', around: '11:40', on: (ago) => ago % 2 === 1 },
    values: () => ({ oxygen: random.between(92, 96) }),
  },
  {
    ...{ clientId: 'walter', readingType: 'weight', around: '11:45', on: () => true },
    values: () => ({ weight: random.between(1840, 1885) / 10 }),
  },
  {
    ...{ clientId: 'walter', readingType: 'temperature', around: '11:50', on: (ago) => ago >= 10 && ago <= 13 },
    values: (ago) => ({ temperature: [98.4, 98.9, 99.8, 100.9][ago - 10] }),
  },
  {
    ...{ clientId: 'jose', readingType: 'seizure', around: '16:20', on: (ago) => [30, 19, 17, 6].includes(ago) },
    values: () => ({ seizureSeconds: random.between(8, 26) * 5, notes: 'Stiffened, then jerked. Slept afterwards.' }),
  },
  {
    ...{ clientId: 'jose', readingType: 'bowel', around: '09:05', on: (ago) => ago % 4 !== 2 },
    values: () => ({ stoolSize: random.pick(['medium', 'large']), stoolType: random.between(3, 5) }),
  },
  {
    ...{ clientId: 'mei', readingType: 'bowel', around: '15:00', on: (ago) => ago >= 4 && ago % 2 === 0 },
    values: () => ({ stoolSize: random.pick(['small', 'medium']), stoolType: random.between(1, 3) }),
  },
];

export async function addReadings({ agency, members, days, latest, time }, shifts) {
  const start = time(days, '00:00') - DAY;
  const clients = await agency.all('clients');
  const planned = [];

  for (const { around, on, values, ...fields } of routines(createRandom(18))) {
    for (let ago = days; ago >= 0; ago -= 1)
      if (on(ago)) planned.push({ ...fields, ...values(ago), at: time(ago, around) });
  }

  for (const client of clients.filter(({ id }) => LIMITS[id]))
    await agency.edit('clients', client, LIMITS[client.id], { author: members.dana, at: start });

  for (const reading of sortBy(planned, 'at').filter(({ at }) => at + MINUTE <= latest)) {
    const { clientId, readingType, at } = reading;
    const shift = shifts.findLast(
      ({ residents, inAt, outAt }) => residents.includes(clientId) && inAt <= at && at < outAt,
    );
    const limits = limitsFor(LIMITS[clientId], readingType);

    if (shift) await agency.add('readings', { ...reading, limits }, { author: shift.author, at: at + MINUTE });
  }

  for (const { id } of clients) await agency.asOf(latest, (unit) => checkBowelGap(unit, id));
}
