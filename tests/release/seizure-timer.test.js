import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { PLATFORMS } from './phone.js';
import { startShift } from './shift.js';

const seizureSteps = [
  { minute: 1, text: 'Fetch the spray.' },
  { minute: 5, text: 'Give the spray.' },
  { minute: 10, text: 'Call an ambulance.' },
];

test.each(PLATFORMS)(
  '%s: the seizure timer vibrates, rings with the app closed, and stops while locked',
  async (platform) => {
    const { agency, phone } = await startShift(platform, { times: ['20:00'] });
    const [client] = await agency.all('clients');

    await agency.edit('clients', client, { seizureSteps, firstName: 'Nell' });
    await phone.restart();
    await phone.unlock();
    await phone.sees('Nell Vance');
    await phone.tap('Start the seizure timer');
    await phone.sees('Next step at 1:00');
    expect(phone.vibrations()).toBe(0);
    await phone.advance(MINUTE);
    await phone.sees('Now · minute 1');
    expect(phone.vibrations()).toBeGreaterThan(0);

    await phone.kill();
    await phone.advance(5 * MINUTE);
    await phone.open();
    await phone.sees('Unlock to see the step for minute 5');
    await phone.tap('It has stopped');
    await phone.advance(10 * MINUTE);

    expect(phone.notifications().map(({ title }) => title)).toEqual(['Timer: minute 1', 'Timer: minute 5']);
  },
);
