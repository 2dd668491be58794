import { expect, test } from 'vitest';

import { serviceNameAmong, serviceNamesToStore, serviceOption } from './service-names.js';

const named = (names) => ({ serviceNames: Object.entries(names).map(([code, name]) => ({ code, name })) });

test('a worker chooses a service by its name, or by its code where it has none', () => {
  const program = named({ S5130: 'Homemaker' });

  expect(serviceOption(program, 'S5130')).toEqual({ value: 'S5130', label: 'Homemaker', detail: 'S5130' });
  expect(serviceOption(program, 'T1019')).toEqual({ value: 'T1019', label: 'T1019' });
  expect(serviceOption({ serviceCodes: ['T1019'] }, 'T1019')).toEqual({ value: 'T1019', label: 'T1019' });
});

test('a code that two programs name differently takes neither name', () => {
  const [bathing, respite] = [named({ T1019: 'Bathing' }), named({ T1019: 'Respite' })];

  expect(serviceNameAmong([bathing, {}, bathing], 'T1019')).toBe('Bathing');
  expect(serviceNameAmong([bathing, respite], 'T1019')).toBeUndefined();
});

test('blank names, and that of a code which was mistyped and never saved, are not stored', () => {
  expect(serviceNamesToStore({ serviceCodes: ['T1019'], ...named({ T1091: 'Bathing', T1019: ' ' }) })).toBeNull();
});

test('a code that is withdrawn keeps its name, and a name can be changed or cleared', () => {
  const original = named({ S5130: 'Homemaker', T1019: 'Bathing', S5150: 'Respite' });
  const typed = { serviceCodes: ['T1019', 'S5150'], ...named({ T1019: 'Personal care ' }) };

  expect(serviceNamesToStore(typed, original)).toEqual(
    named({ S5130: 'Homemaker', T1019: 'Personal care' }).serviceNames,
  );
});
