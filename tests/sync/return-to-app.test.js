import map from 'lodash/map.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { createWorld } from './rig/world.js';
import { checkPhone } from './simulation/check-phone.js';

let world;

beforeEach(async () => {
  world = await createWorld();
});

describe('a return to the app', () => {
  // Maria is away while `meanwhile` runs. Gives her phone, and how many queries her return made.
  async function returnAfter(away, meanwhile) {
    const maria = await world.phoneOf('maria');
    let queries = 0;

    maria.set({ background: true });
    await meanwhile(maria);
    await world.time.pass(away);
    maria.onRequest = (kind) => (queries += Number(kind === 'find'));
    maria.set({ background: false });
    await world.time.pass(MINUTE);

    return { maria, queries };
  }

  const giveDose = () => world.addOld('medAdmins', 'eleanor', 0);

  test.for([
    ['leaves what was missed to the listeners within half an hour of a pull', 20 * MINUTE, false],
    ['pulls after that', 30 * MINUTE, true],
  ])('%s', async ([, away, pulls]) => {
    const { maria, queries } = await returnAfter(away, giveDose);

    expect([await maria.read('medAdmins'), queries > 0]).toMatchObject([[{ status: 'given' }], pulls]);
  });

  test('pulls within seconds if the listeners no longer get through', async () => {
    const { maria } = await returnAfter(MINUTE, (phone) => {
      const { connection } = phone;

      phone.connection = (now) => {
        const backend = connection(now);

        return { ...backend, documents: { ...backend.documents, listen: () => () => {} } };
      };

      return giveDose();
    });

    expect(await maria.read('medAdmins')).toHaveLength(1);
  });

  test('finds that her clients have changed meanwhile', async () => {
    const { maria } = await returnAfter(MINUTE, () => world.changeMember(world.staff.maria, { programIds: ['south'] }));

    expect(map(await maria.read('clients'), 'id').sort()).toEqual(['ruth', 'walter']);
    expect(await checkPhone(world, maria)).toEqual([]);
  });
});
