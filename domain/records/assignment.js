import difference from 'lodash/difference.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';

import { DAY } from '../calendar/days.js';
import { isSupervisor } from './access.js';

/** How long after losing a client a worker's unsent work for that client is accepted without a supervisor's approval. */
export const HAND_IN_TIME = 45 * DAY;

/** Whether a member and a client are in a program together, which is what assigns the client to her. */
export const sharesProgram = (member, client) => member.programIds.some((id) => client.programIds.includes(id));

/** The user, assigned to exactly these clients. Notes which ones she loses and when, since she may have unsent work for them. */
export function withClients(user, clientIds, now) {
  const lostNow = difference(user.clientIds, clientIds).map((id) => [id, now]);

  return {
    ...user,
    clientIds,
    formerClientIds: difference(union(user.formerClientIds, user.clientIds), clientIds),
    clientLostAt: { ...pickBy(user.clientLostAt, (at) => now <= at + HAND_IN_TIME), ...Object.fromEntries(lostNow) },
  };
}

/**
 * Whether a user serves a client: 'current' if she does, 'recent' if she did within `HAND_IN_TIME`, 'past' if she did before
 * that, or 'never'. A supervisor serves every client, and loses them all when she is demoted.
 */
export function assignmentTo(user, clientId, now) {
  const isRecent = (lostAt) => lostAt != null && now <= lostAt + HAND_IN_TIME;

  if (isSupervisor(user) || user.clientIds?.includes(clientId)) return 'current';
  if (isRecent(user.clientLostAt?.[clientId]) || isRecent(user.demotedAt)) return 'recent';

  return user.formerSupervisor || user.formerClientIds?.includes(clientId) ? 'past' : 'never';
}
