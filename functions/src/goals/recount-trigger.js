import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { recountDay } from './recount.js';

// Few run at once, so that a batch's events find it counted and do not each count it again.
const OPTIONS = { document: 'agencies/{agencyId}/goalTrials/{id}', retry: true, concurrency: 1, maxInstances: 4 };

export const countGoalTrials = onDocumentWritten(OPTIONS, async ({ params: { agencyId }, data: { after } }) => {
  if (after.exists) await recountDay(getFirestore(), { agencyId, trial: after.data(), writtenAt: after.updateTime });
});
