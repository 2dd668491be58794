import { daysFrom, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { correction } from '#domain/visits/corrections.js';
import { storedRecord } from '#functions/records/stored.js';

import { newAgency } from './agency.js';

/** Daylight saving time ends on this month's first day. */
export const NOVEMBER = { from: '2020-11-01', to: '2020-11-30' };

const TIMEZONE = 'America/New_York';
const dayOf = (date) => `2020-11-${String(date).padStart(2, '0')}`;
const on = (date, time) => instantOf(dayOf(date), time, TIMEZONE);

const ORDERS = [
  ['Lisinopril', 10, 'mg', ['08:00'], 'Blood pressure', { rxcui: '314076' }],
  ['Sertraline', 50, 'mg', ['08:00'], 'Depression'],
  ['Simvastatin', 20, 'mg', ['20:00'], 'Cholesterol'],
  ['Warfarin sodium', 2.5, 'mg', ['17:00'], 'Atrial fibrillation'],
  ['Acetaminophen', 650, 'mg', [], 'Pain or fever ≥ 38 °C', { prn: true, minIntervalHours: 6, maxPerDay: 3000 }],
  ['24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet', 1, 'tablet', ['08:00', '18:00'], 'Diabetes'],
  [
    'insulin isophane, human 70 UNT/ML / insulin, regular, human 30 UNT/ML Injectable Suspension [Humulin 70/30] in a 3 ML prefilled pen injector, for subcutaneous use only',
    12,
    'units',
    ['07:30', '17:30'],
    'Diabetes',
    { route: 'subcutaneous', instructions: 'Check glucose first. Call the nurse if it is under 70 mg/dL.' },
  ],
  [
    '60 ACTUAT fluticasone propionate 0.25 MG/ACTUAT / salmeterol 0.05 MG/ACTUAT Dry Powder Inhaler',
    1,
    'puff',
    ['08:00', '20:00'],
    'Asthma',
    { route: 'inhaled' },
  ],
  ['Levothyroxine', 75, 'µg', ['06:30'], 'Hypothyroidism', { instructions: 'Give ½ hour before breakfast.' }],
  ['Alendronic acid', 70, 'mg', ['07:00'], 'Osteoporosis', { weekdays: [1] }],
  ['Fentanyl 0.025 MG/HR Transdermal System', 1, 'patch', ['10:00'], 'Chronic pain', { route: 'skin', everyDays: 3 }],
  ['Amoxicillin', 500, 'mg', ['08:00', '14:00', '22:00'], 'Sinusitis', { startDate: dayOf(9), endDate: dayOf(15) }],
  ['Carbidopa / levodopa', 1.5, 'tablets', ['08:00', '12:00', '16:00', '20:00'], 'Parkinson’s disease'],
  ['Omeprazole', 20, 'mg', ['07:00'], null],
  ['Epinephrine 1 MG/ML Auto-Injector', 0.3, 'mg', [], 'Anaphylaxis', { prn: true, route: 'intramuscular' }],
];

async function addMedications(agency, client, [ines, minh]) {
  const orders = [];
  const by = (author, at) => ({ author, at });

  for (const [drugName, dose, unit, times, purpose, more] of ORDERS) {
    const fields = { drugName, dose, unit, times, purpose, prescriber: 'Dr. Łucja Dvořák', ...more };

    orders.push(await agency.add('medOrders', fields, { at: Date.UTC(2020, 0) }));
  }

  const change = (index, versions, at) => agency.edit('medOrders', orders[index], { versions }, { at });

  orders[1] = await change(1, withVersion(orders[1], { dose: 100 }, on(12, '13:00'), TIMEZONE), on(12, '13:00'));
  orders[2] = await change(2, withStop(orders[2], on(18, '09:00')), on(18, '09:00'));

  const holds = holdPeriods([
    await agency.add('holds', {
      kind: 'away',
      startAt: on(26, '09:00'),
      endAt: on(28, '06:00'),
      reason: 'With family',
    }),
    await agency.add('holds', {
      kind: 'hold',
      orderId: orders[3].id,
      startAt: on(5, '09:00'),
      endAt: on(8, '09:00'),
      reason: 'Dental work',
    }),
  ]);
  const slots = orders.flatMap((order) =>
    daysFrom(NOVEMBER.from, NOVEMBER.to).flatMap((day) => orderSlotsOn(order, day, TIMEZONE)),
  );
  const onSlot = ({ id, orderId, clientId, day, scheduledAt, version: { drugName } }) => ({
    slotId: id,
    orderId,
    clientId,
    day,
    scheduledAt,
    drugName,
    givenAt: scheduledAt + 5 * MINUTE,
  });
  const [refused, omitted, unrecorded, reacted, voided] = slots.slice(2);
  const routine = slots.filter(
    (slot) => ![refused, omitted, unrecorded, reacted, voided].includes(slot) && !holdAt(holds, slot, slot.scheduledAt),
  );

  await agency.asOf(Date.now(), (unit) => {
    for (const slot of routine) {
      const { dose, unit: doseUnit, route } = slot.version;
      const fields = { ...onSlot(slot), status: 'given', doseGiven: dose, unit: doseUnit, route };

      unit.put(
        'medAdmins',
        storedRecord('medAdmins', fields, {
          ...by(slot.time < '15:00' ? ines : minh, fields.givenAt),
          timezone: TIMEZONE,
        }),
      );
    }
  });

  const record = (entity, slot, fields) =>
    agency.add(entity, { ...onSlot(slot), ...fields }, by(ines, onSlot(slot).givenAt));

  await record('medAdmins', refused, { status: 'refused', refusalReason: 'Dijo que tenía náuseas' });
  await record('omissions', omitted, { reason: 'noStock', notes: 'Pharmacy called' });
  await record('medAdmins', reacted, { reaction: 'Dizzy on standing' });
  await agency.edit(
    'medAdmins',
    await record('medAdmins', voided),
    { voided: true, voidReason: 'Wrong client' },
    by(ines, voided.scheduledAt + HOUR),
  );

  const needed = await agency.add(
    'medAdmins',
    { orderId: orders[4].id, prnReason: 'Headache', painScale: 6 },
    by(minh, on(10, '15:00')),
  );

  await agency.add(
    'addenda',
    { medAdminId: needed.id, day: needed.day, text: 'Eased', painScale: 0 },
    by(minh, on(10, '16:00')),
  );
  await agency.add(
    'medOrders',
    {
      clientId: client.id,
      versions: [],
      source: { drugName: 'Prednisone', dosageText: '40 mg for 3 days\n20 mg for 3 days' },
    },
    { at: on(20, '09:00') },
  );
}

async function addVisits(agency, [ines, minh]) {
  const visit = (date, author, fields) =>
    agency.add(
      'visits',
      { inAt: on(date, '08:00'), outAt: on(date, '11:40'), serviceCode: 'T1019', ...fields },
      { author, at: on(date, '11:40') },
    );
  const note = ({ id, day, outAt }, author, fields) =>
    agency.add(
      'waiverNotes',
      {
        visitId: id,
        day,
        serviceCode: 'T1019',
        units: 12,
        attested: true,
        activities: 'Helped with a shower and dressing, then made crème brûlée together.',
        response: 'Dijo «¡qué rico!» and washed up without a prompt.',
        ...fields,
      },
      { author, at: outAt },
    );
  const first = await note(await visit(1, ines, { inAt: on(1, '00:30'), outAt: on(1, '02:30') }), ines);
  const late = await visit(3, minh, { outLat: 40.1 });

  await agency.add(
    'addenda',
    { waiverNoteId: first.id, day: first.day, text: 'Her sister Zoë was present.' },
    { author: ines, at: on(2, '09:00') },
  );
  await note(late, minh, {
    activities: `${'Practised the bus route to the library.\n'.repeat(70)}Arrived home safely.`,
  });
  await agency.edit(
    'visits',
    late,
    correction(
      { start: late.inAt, end: on(3, '11:00') },
      { userId: agency.supervisor.id, reason: 'Clocked out from the bus' },
    ),
    { at: on(4, '09:00'), reason: 'Clocked out from the bus' },
  );
  await visit(5, ines, { outAt: null, outLat: null, outLng: null });
  await note(await visit(9, ines), ines);
}

// A month in which a client with 15 orders has a record of every kind, and everyone has accents.
export async function fullRecord() {
  const agency = await newAgency({ name: 'Río Verde Home Care', timezone: TIMEZONE });
  const workers = [
    await agency.addMember({ name: 'Inés Muñoz-Peña' }),
    await agency.addMember({ name: 'Đặng Thị Nguyễn' }),
  ];
  const client = await agency.add('clients', {
    ...{ firstName: 'María José', lastName: 'Núñez de la Peña', gender: 'female', recordNo: '00042' },
    ...{ waiverType: 'Individual Options', waiverId: 'IO-7731', waiverStart: '2020-01-01', waiverEnd: '2020-12-31' },
    allergies: ['Sulfonamides', 'Latex', 'Bee venom'],
  });
  const noon = { author: workers[0], at: on(9, '12:00') };
  const goal = await agency.add('goals', { title: 'Makes a sandwich', targetRate: 80 });

  await addMedications(agency, client, workers);
  await addVisits(agency, workers);
  await agency.add('goalTrials', { goalId: goal.id, result: 'prompted', at: noon.at }, noon);
  await agency.add('notes', { text: 'Durmió bien.' }, noon);
  await agency.add(
    'incidents',
    { type: 'Shouting', startAt: noon.at, endAt: noon.at, intensity: 2, behavior: 'Shouted', injury: false },
    noon,
  );

  return { agency, client };
}
