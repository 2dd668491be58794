import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { exportAs, wordsIn } from '#tests/support/reports.js';
import { fixAt } from '#tests/support/visit-samples.js';

test("the audit packet gives feet and miles, and the worker's answer with its earlier value", async ({ skip }) => {
  const agency = await newAgency();
  const author = await agency.addMember();
  const { lat, lng } = fixAt(1500, 0, HOME);
  const visit = await agency.add(
    'visits',
    { inLat: lat, inLng: lng, inAccM: 12, inWhereabouts: 'elsewhere' },
    { author },
  );
  const { clientId, day } = visit;

  await agency.edit('visits', visit, { inWhereabouts: 'withClient' }, { author });

  const words = wordsIn((await exportAs(agency, { report: 'auditPacket', clientId, from: day, to: day })).bytes, skip);

  expect(words).toContain('radius 492 ft');
  expect(words).toContain('accurate to 39 ft · 0.9 mi from the location Worker said Out with the client');
  expect(words).toContain('Said at clock-in: Out with the client (was Somewhere else)');
});
