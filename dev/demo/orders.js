import range from 'lodash/range.js';

import { addDays, DAY, dayOf, HOUR, MINUTE, timeOf } from '#domain/calendar/days.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { NO_REPEAT } from '#domain/orders/schedule-days.js';

import { TIMEZONE } from '../seed/people.js';

const HALF_HOUR = 30 * MINUTE;
const PRESCRIBERS = {
  eleanor: 'Dr. Anita Rao',
  walter: 'Dr. Paul Lindqvist',
  mei: 'Dr. Anita Rao',
  jose: 'Dr. Helen Marsh',
  aaliyah: 'Dr. Omar Haddad',
};

const tablet = (clientId, drugName, dose, purpose, more) => ({
  clientId,
  drugName,
  dose,
  unit: 'mg',
  route: 'oral',
  purpose,
  ...more,
});
const asNeeded = (minIntervalHours, maxPerDay) => ({ prn: true, minIntervalHours, maxPerDay });

const STANDING = [
  tablet('eleanor', 'Lisinopril', 10, 'Blood pressure', {
    times: ['08:00'],
    instructions: 'Call the nurse first if the top number is under 100.',
  }),
  tablet('eleanor', 'Metformin', 500, 'Type 2 diabetes', { times: ['09:00'], instructions: 'Give with breakfast.' }),
  tablet('eleanor', 'Alendronate', 70, 'Osteoporosis', {
    times: ['08:00'],
    weekdays: [1],
    instructions: 'Give first, with a full glass of water. Keep her upright for 30 minutes.',
  }),
  tablet('eleanor', 'Acetaminophen', 650, 'Knee pain', asNeeded(6, 2600)),
  tablet('eleanor', 'Ergocalciferol', 1.25, 'Low vitamin D', {
    times: ['09:00'],
    monthDay: 15,
    everyMonths: 1,
    everyDays: NO_REPEAT,
  }),
  tablet('walter', 'Furosemide', 20, 'Heart failure', { times: ['12:00'], instructions: 'Weigh him first.' }),
  tablet('walter', 'Aspirin', 81, 'Heart protection', { times: ['12:00'], instructions: 'Give with lunch.' }),
  tablet('mei', 'Warfarin', null, 'Atrial fibrillation', {
    times: ['15:30'],
    doseByWeekday: { 1: 5, 2: 2.5, 3: 5, 4: 2.5, 5: 5, 6: 2.5, 7: 2.5 },
  }),
  tablet('mei', 'Donepezil', 5, 'Memory', { times: ['15:30'] }),
  tablet('jose', 'Levetiracetam', 500, 'Seizures', { times: ['08:00', '20:00'], instructions: 'Swallow whole.' }),
  tablet('aaliyah', 'Sertraline', 50, 'Anxiety', { times: ['08:00'] }),
  tablet('aaliyah', 'Melatonin', 3, 'Sleep', { times: ['21:00'] }),
  tablet('aaliyah', 'Albuterol', 2, 'Wheezing', { ...asNeeded(4, 12), unit: 'puffs', route: 'inhaled' }),
];

// Short courses timed from the present hour, so that whenever the demo starts, one dose is overdue and two are due.
function shortCourses({ now, today }) {
  const next = Math.ceil(now / HALF_HOUR) * HALF_HOUR;
  const every = (hours, at) => ({
    times: range(0, 24, hours)
      .map((ago) => timeOf(at - ago * HOUR, TIMEZONE))
      .sort(),
    since: now - 3 * DAY,
    endDate: addDays(today, 4),
  });

  return [
    tablet('walter', 'Prednisone', null, 'Gout', {
      times: ['12:00'],
      steps: [40, 20, 10].map((amount) => ({ days: 3, doseByTime: { '12:00': amount } })),
      since: now - 3 * DAY,
      startDate: addDays(today, -3),
      endDate: addDays(today, 5),
    }),
    tablet('aaliyah', 'Cephalexin', 500, 'Skin infection', every(8, next - 2 * HOUR)),
    tablet('aaliyah', 'Mupirocin', 1, 'Skin infection', {
      ...every(8, next),
      strength: '2%',
      unit: 'application',
      route: 'topical',
      instructions: 'A thin layer on the left forearm.',
    }),
    tablet('jose', 'Ofloxacin', 1, 'Pink eye', {
      ...every(6, next),
      strength: '0.3%',
      unit: 'drop',
      route: 'right eye',
    }),
  ];
}

// An order's id is its drug's name in lower case.
export async function addOrders(demo) {
  const { agency, members, time } = demo;
  const byDana = (at) => ({ author: members.dana, at });

  for (const { clientId, since = time(demo.days, '07:00'), ...fields } of [...STANDING, ...shortCourses(demo)]) {
    const first = {
      times: [],
      prn: false,
      startDate: dayOf(since, TIMEZONE),
      prescriber: PRESCRIBERS[clientId],
      ...fields,
    };
    const versions = withVersion(null, first, since, TIMEZONE);
    const order = await agency.add(
      'medOrders',
      { id: fields.drugName.toLowerCase(), clientId, versions },
      byDana(since),
    );

    if (order.id === 'lisinopril') {
      const at = time(1, '16:20');

      await agency.edit('medOrders', order, { versions: withVersion(order, { dose: 20 }, at, TIMEZONE) }, byDana(at));
    }
  }

  const source = {
    drugName: 'Amlodipine 5 MG Oral Tablet',
    rxcui: '197361',
    dosageText: 'Take one tablet by mouth once daily.',
    prescriber: PRESCRIBERS.mei,
    status: 'active',
  };
  const hold = {
    clientId: 'walter',
    orderId: 'aspirin',
    kind: 'hold',
    startAt: time(2, '09:30'),
    endAt: time(-4, '09:30'),
    reason: 'Before a skin biopsy, on Dr. Lindqvist’s order',
  };

  await agency.add('medOrders', { id: 'amlodipine', clientId: 'mei', versions: [], source }, byDana(time(1, '10:05')));
  await agency.add('holds', hold, byDana(hold.startAt));
}
