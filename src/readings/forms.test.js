import { expect, test } from 'vitest';

import { limitsFormSchema, limitsFromForm, limitsToForm } from './limits-form.js';
import { readingDefaults, readingFromForm } from './reading-form.js';

test.for([null, 45, 60, 100, 420])(
  'a seizure or its limit of %s seconds comes back from its form unchanged',
  (seconds) => {
    const typed = readingDefaults('seizure', { seizureSeconds: seconds });

    expect(readingFromForm('seizure', typed).seizureSeconds).toBe(seconds);
    expect(limitsFromForm(limitsToForm({ seizureSecondsHigh: seconds })).seizureSecondsHigh).toBe(seconds);
  },
);

test.for([
  [{}, []],
  [{ pulseLow: 60, temperatureHigh: 100.4, bowelDays: 3 }, []],
  [{ pulseLow: 100, pulseHigh: 60 }, ['pulseHigh readings:limits.reversed']],
  [{ temperatureHigh: 38 }, ['temperatureHigh readings:limits.unlikely']],
  [{ bowelDays: 15 }, ['bowelDays validation:outOfRange']],
])('the limits %j have the errors %j', ([typed, errors]) => {
  const { error } = limitsFormSchema.safeParse({ ...limitsToForm({}), ...typed });

  expect((error?.issues ?? []).map(({ path, message }) => `${path} ${message}`)).toEqual(errors);
});
