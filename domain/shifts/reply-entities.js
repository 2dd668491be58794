import { z } from 'zod';

import { day, id, instant, longText, record } from '../records/fields.js';
import { care, hiddenFromColleagues } from '../records/rows.js';

/**
 * What a worker says about one shift: that she cannot come, or that she offers to work it. She takes either back by sending the
 * other. `startAt` and `endAt` are the times that she saw. The server adds the fields of `Answer` in replies.js.
 *
 * @typedef {import('zod').infer<typeof shiftReplySchema>} ShiftReply
 */
const shiftReplySchema = record({
  replyType: z.enum(['cannotCome', 'offer']),
  patternId: id,
  day,
  clientId: id,
  // Set if the shift is for a whole house.
  placeId: id.nullish(),
  startAt: instant,
  endAt: instant,
  reason: longText.nullish(),
});

export const shiftReplyEntities = {
  shiftReplies: {
    ...care,
    ...hiddenFromColleagues,
    // Replies are few, and a supervisor without a signal must not give a shift to someone who has called out.
    agencyDays: 35,
    // A call-out must reach the office also if she has just lost the client.
    belongsTo: 'worker',
    schema: shiftReplySchema,
    sinceFormat: 2,
    period: 'week',
    datedBy: ['startAt'],
    // The server acts on a reply when it arrives, so an edit could no longer change anything.
    refusal: ({ before }) => (before ? 'notAllowed' : null),
    describe: ({ patternId, placeId, startAt, endAt }) => ({ patternId, houseId: placeId, at: startAt, until: endAt }),
  },
};
