import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { recountDay } from './recount.js';

// Few instances run at once, so that most events from a batch of trials find the day already counted.
const OPTIONS = { document: 'agencies/{agencyId}/goalTrials/{id}', retry: true, concurrency: 1, maxInstances: 4 };

export const countGoalTrials = onDocumentWritten(OPTIONS, async ({ params: { agencyId }, data: { after } }) => {
  if (after.exists) await recountDay(getFirestore(), { agencyId, trial: after.data(), writtenAt: after.updateTime });
});
