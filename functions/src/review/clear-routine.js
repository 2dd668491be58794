import { HttpsError } from 'firebase-functions/https';
import uniqBy from 'lodash/uniqBy.js';

import { isRoutine } from '../../../domain/review/review.js';
import { closeItem } from './close-item.js';

/**
 * Acknowledges routine alerts together, each with its own audit entry. An alert that was decided or changed after the supervisor
 * saw it (`seenAt`) is left as it is. Gives the server's copy of every alert that she sent.
 */
export async function clearRoutine(unit, actor, { alerts: sent }) {
  const seen = uniqBy(sent, 'id');
  const alerts = await Promise.all(seen.map(({ id }) => unit.get('alerts', id)));
  const unchanged = alerts.filter((alert, index) => alert?.status === 'open' && alert.updatedAt === seen[index].seenAt);

  if (!alerts.every(Boolean) || !unchanged.every(isRoutine))
    throw new HttpsError('invalid-argument', 'Only routine items can be cleared together.');

  for (const item of unchanged) await closeItem(unit, { collection: 'alerts', item, decision: 'acknowledge', actor });

  return { alerts: await Promise.all(seen.map(({ id }) => unit.get('alerts', id))) };
}
