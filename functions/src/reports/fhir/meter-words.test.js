import { expect, test } from 'vitest';

import { readingList } from '../../readings/reports/reading-list.js';
import { clockOf } from '../format.js';
import { readingResources } from './readings.js';

const TOOLS = { resource: (type, id, fields) => fields, authorOf: () => null, time: String };

test.for([
  ['LO', '<', 'Under the meter’s range'],
  ['HI', '>', 'Over the meter’s range'],
])('a meter’s %s is reported as off its scale, with no number', ([glucose, code, remark]) => {
  const readings = [{ id: 'r', readingType: 'glucose', glucose, at: 0, authorName: 'Sam Reyes' }];
  const [observation] = readingResources({ readings }, TOOLS);

  expect(observation).toMatchObject({ valueString: glucose, interpretation: [{ coding: [{ code }] }] });
  expect(observation.valueQuantity).toBeUndefined();
  expect(JSON.stringify(readingList(readings, clockOf('UTC')))).toContain(remark);
});
