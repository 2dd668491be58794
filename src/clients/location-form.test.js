import { expect, test } from 'vitest';

import { locationFormSchema, locationFormValues, parseRadius, spellRadius } from './location-form.js';

const saved = (typed) =>
  locationFormSchema().safeParse({
    ...locationFormValues(null, 'Home'),
    address: '1 Elm St.',
    radiusM: parseRadius(typed).value,
  });

test('a radius is shown and typed in feet, and saved in metres', () => {
  expect(spellRadius(150)).toBe('492');
  expect(['492', '33', '1,000', '164,000'].map((typed) => saved(typed).data.radiusM)).toEqual([
    150, 10, 304.8, 49_987.2,
  ]);
});

test.each(['0', '32', '-500', '170000'])('a radius of %s is refused with the range in feet', (typed) => {
  expect(saved(typed).error.issues).toMatchObject([{ message: 'roster:location.radiusRange' }]);
});
