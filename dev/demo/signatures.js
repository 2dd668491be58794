import range from 'lodash/range.js';

import { MINUTE } from '#domain/calendar/days.js';
import { pathOf } from '#domain/signatures/strokes.js';
import { newSignature } from '#domain/signatures/visit-signatures.js';
import { visitSpan } from '#domain/visits/visit-span.js';

const DAYS_IN_USE = 6;

// What was unusual about a signature, by client and days ago. With null, the worker forgot to ask.
const EXCEPTIONS = {
  'eleanor 3': { signedBy: 'representative', signerName: 'Ruth Vance', relationship: 'Daughter' },
  'mei 2': { signedBy: 'nobody', cannotSignReason: 'asleep', strokes: null },
  'walter 4': null,
};

// Loops that shrink from left to right, as a name does.
export function scrawl(random) {
  const [height, pace] = [random.between(45, 60), random.between(50, 65) / 100];
  const loop = (step) => [
    50 + 3 * step + 14 * Math.cos(pace * step),
    125 + (height - step / 2.5) * Math.sin(pace * step) * Math.cos(step / 9),
  ];

  return pathOf([range(95).map((step) => loop(step).map(Math.round))]);
}

export async function addSignatures({ agency, members, random, time, latest }, shifts) {
  const signaturesFrom = time(DAYS_IN_USE, '06:00');

  await agency.edit(
    'programs',
    { id: 'personalCare' },
    { signaturesFrom },
    { author: members.dana, at: signaturesFrom },
  );

  for (const { visit, author, programId, clientId, daysAgo } of shifts) {
    const { start, end } = visitSpan(visit);
    const exception = EXCEPTIONS[`${clientId} ${daysAgo}`];

    if (programId !== 'personalCare' || start < signaturesFrom || end === null || exception === null) continue;

    const answers = { signedBy: 'client', strokes: scrawl(random), ...exception };

    await agency.add('signatures', newSignature(visit, answers), { author, at: Math.min(end + MINUTE, latest) });
  }
}
