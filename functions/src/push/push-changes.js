import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { limits } from '../../../domain/records/limits.js';
import { memberCallable } from '../callable.js';
import { logFailure } from '../log-failure.js';
import { settlePush } from './settle-push.js';

const schema = z
  .object({
    userId: z.string(),
    format: z.int().positive().optional(),
    // The phone's clock. Format 1 calls it `sentAt`.
    phoneTime: z.number().optional(),
    sentAt: z.number().optional(),
    items: z.array(z.looseObject({ opId: z.string() })).max(limits.itemsPerPush),
  })
  .refine(({ sentAt, phoneTime = sentAt }) => phoneTime !== undefined, { path: ['phoneTime'] });

// By default an instance serves 80 pushes at once in 256 MiB. The libraries take about 100 MiB, which leaves long pushes too little.
const options = { memory: '1GiB', concurrency: 20 };

export const pushChanges = memberCallable(
  { allowInactive: true, schema, options },
  ({ database, agency, user, now, signInDueAt, data }) => {
    // On a shared phone the token may already be the next person's.
    if (data.userId !== user.id) throw new HttpsError('unauthenticated', 'This work belongs to someone else.');

    return settlePush({ database, agency, user, now, signInDueAt, ...data, onFailure: logFailure });
  },
);
