import { dayOf, HOUR, MINUTE } from '#domain/calendar/days.js';
import { doseRecord } from '#domain/medications/dose-record.js';
import { withVersion } from '#domain/orders/order-versions.js';

import { TIMEZONE } from '../seed/people.js';

const TRAMADOL = {
  ...{ drugName: 'Tramadol', strength: '50 mg', dose: 50, unit: 'mg', route: 'oral' },
  ...{ prn: true, times: [], minIntervalHours: 6, maxPerDay: 200 },
  ...{ purpose: 'Back pain', prescriber: 'Dr. Paul Lindqvist' },
};

// Walter's tramadol is counted at each visit. It has run low, and at the last count a tablet was missing.
export async function addSupplies({ agency, members: { dana }, time }, shifts) {
  const clientId = 'walter';
  const start = time(6, '07:00');
  const versions = withVersion(null, { ...TRAMADOL, startDate: dayOf(start, TIMEZONE) }, start, TIMEZONE);
  const order = await agency.add(
    'medOrders',
    { id: 'tramadol', clientId, versions, countedIn: 'tablets', countedFrom: start },
    { author: dana, at: start },
  );
  const ofOrder = { clientId, orderId: order.id, drugName: 'Tramadol', unit: 'tablets' };
  const add = (author, at, fields) => agency.add('supplyEntries', { ...ofOrder, ...fields, at }, { author, at });
  const visits = shifts.filter(
    ({ residents, inAt, daysAgo }) => residents.includes(clientId) && inAt > start && daysAgo >= 2,
  );
  let left = visits.length + 4;

  await add(dana, start, { entryType: 'received', quantity: left + 1, notes: 'From Alder Pharmacy.' });

  for (const visit of visits) {
    const { author, inAt } = visit;
    const at = inAt + 20 * MINUTE;
    const given = { status: 'given', givenAt: at, prnReason: 'Lower back pain', painScale: 6 };
    const dose = await agency.add('medAdmins', doseRecord({ order, timezone: TIMEZONE }, given), { author, at });
    const followUp = { clientId, day: dose.day, medAdminId: dose.id, text: 'It helped.', painScale: 2 };

    await agency.add('addenda', followUp, { author, at: at + HOUR });

    if (visit === visits[0]) {
      await add(author, at + MINUTE, { entryType: 'wasted', quantity: 1, notes: 'Fell in the sink. Dana saw it.' });
      await add(dana, at + 2 * MINUTE, { entryType: 'witnessed', quantity: 1 });
    }

    left -= visit === visits.at(-1) ? 2 : 1;
    await add(author, at + HOUR, { entryType: 'count', quantity: left });
    await add(dana, at + HOUR + 2 * MINUTE, { entryType: 'count', quantity: left });
  }
}
