import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { groupHome } from '#tests/support/groups.js';
import { eveningZone } from '#tests/support/medications.js';

import { openPhone, PLATFORMS } from './phone.js';

test.each(PLATFORMS)(
  '%s: a housemate who is ticked and leaves offline outlives a restart and is sent',
  async (platform) => {
    const { agency, maria, residents } = await groupHome({ timezone: eveningZone() });

    await agency.add(
      'shiftPlans',
      { clientId: residents.eleanor.id, workerId: maria.id },
      { at: agency.time('00:00') },
    );

    const phone = await openPhone(platform, { now: agency.time('09:00') });

    await phone.signIn(maria);
    await phone.tap('Clock in');
    await phone.sees('Who is here');
    await phone.seesNo('Downloading records');
    await phone.setConnected(false);
    await phone.tap('Who is here');
    await phone.tap('Rosa Ibarra', 'checkbox');
    await phone.sees('Left just now: Rosa Ibarra');
    await phone.advance(HOUR);
    await phone.restart();
    await phone.unlock();
    await phone.sees('2 here now');
    await phone.tap('Who is here');
    await phone.tap('Left just now: Rosa Ibarra');
    await phone.sees('Back just now: Rosa Ibarra');
    await phone.setConnected(true);
    await phone.until(async () => (await agency.all('attendances'))[0]?.stays[0].to);

    const [visit, ...otherVisits] = await agency.all('visits');
    const [attendance, ...otherAttendances] = await agency.all('attendances');

    expect([otherVisits, otherAttendances]).toEqual([[], []]);
    expect(attendance).toMatchObject({ clientId: residents.rosa.id, visitId: visit.id });
    expect((attendance.stays[0].to - visit.inAt) / HOUR).toBeCloseTo(1, 0);
  },
);
