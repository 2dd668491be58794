import { describe, expect, test } from 'vitest';

import { segmentsOf } from '../groups/care.js';
import { clientVisits } from '../groups/client-visits.js';
import { orderSlotsOn } from '../medications/dose-slots.js';
import { withVersion } from '../orders/order-versions.js';
import { workWeeks } from '../pay/overtime.js';
import { paidDays } from '../pay/paid-time.js';
import { visitUnits } from '../waiver/waiver-units.js';
import { addDays, daysFrom, HOUR, instantOf } from './days.js';

const ZONE = 'America/New_York';

// Both changes fall in the first hours of a work week. `extra` is the hour that the night gains or loses.
describe.for([
  { sunday: '2026-03-08', extra: -1 },
  { sunday: '2026-11-01', extra: 1 },
])('the night before Sunday, $sunday', ({ sunday, extra }) => {
  const day = (offset) => addDays(sunday, offset);
  const at = (time, offset = 0) => instantOf(day(offset), time, ZONE);
  const night = { id: 'night', clientId: 'mei', status: 'closed', inAt: at('20:00', -1), outAt: at('08:00') };

  test('is paid by the hours that passed, each in its own week', () => {
    const weekdays = [-6, -5, -4, -3].map((one) => ({ id: day(one), inAt: at('08:00', one), outAt: at('18:00', one) }));
    const days = paidDays({ visits: [...weekdays, night], entries: [] }, ZONE);
    const weeks = workWeeks(days, { from: day(-7), to: day(6) }, { weekStart: 0 });

    expect(weeks.map(({ regular, overtime }) => [regular / HOUR, overtime / HOUR])).toEqual([
      [40, 4],
      [8 + extra, 0],
    ]);
  });

  test('gives each resident of a group the units of her own stay', () => {
    const stays = [{ from: at('23:00', -1), to: at('05:00') }];
    const members = clientVisits([night], [{ id: 'a', visitId: 'night', clientId: 'rosa', stays }]);

    expect(members.map((member) => visitUnits(member, {}))).toEqual([(12 + extra) * 4, (6 + extra) * 4]);
    expect(segmentsOf(members[0]).map(({ from, to, groupSize }) => [(to - from) / HOUR, groupSize])).toEqual([
      [3, 1],
      [6 + extra, 2],
      [3, 1],
    ]);
  });

  test.for(['23:00', '01:30', '02:30'])('keeps every dose of a taper whose time moves from 22:00 to %s', (time) => {
    const taperAt = (one) => ({
      times: [one],
      steps: [40, 20, 10].map((dose) => ({ days: 2, doseByTime: { [one]: dose } })),
    });
    const first = { drugName: 'Prednisone', startDate: day(-2), endDate: day(3), ...taperAt('22:00') };
    const before = { versions: withVersion(null, first, at('12:00', -2), ZONE) };
    const order = { id: 'taper', versions: withVersion(before, taperAt(time), at('12:00', -1), ZONE) };
    const slots = daysFrom(day(-3), day(6)).flatMap((one) => orderSlotsOn(order, one, ZONE));

    expect(slots.map(({ version }) => version.dose)).toEqual([40, 40, 20, 20, 10, 10]);
  });
});
