import { expect, test } from 'vitest';

import { teachingStepsOf } from './teaching-steps.js';

test.each([
  [undefined, []],
  ['Wait, then point.\r\n\r\nPraise him.', ['Wait, then point.', 'Praise him.']],
  ['1. Wait\n2)Point\n • Show\n- Praise\n5.', ['Wait', 'Point', 'Show', 'Praise']],
  ['1.5 cups go in\n2 spoons go in', ['1.5 cups go in', '2 spoons go in']],
])('%j has the steps %j', (teachingSteps, steps) => {
  expect(teachingStepsOf({ teachingSteps })).toEqual(steps);
});
