import { HttpsError } from 'firebase-functions/https';

import { settingsOf } from '../../../domain/agency/settings.js';
import { changedFields, nextUpdatedAt, sameValue, valuesOf } from '../../../domain/records/revisions.js';
import { audit } from '../records/audit.js';
import { AGENCY_DOCUMENT } from '../records/unit-of-work.js';

/**
 * Writes and audits `changes` to the agency's settings, and gives its document. With `seen`, the settings as the actor's
 * form showed them, it refuses to replace a value that someone else has set since, and names that value.
 */
export async function changeSettings(unit, { changes, seen, actor }) {
  const agency = await unit.get(AGENCY_DOCUMENT, unit.agency.id);
  const settings = settingsOf(agency);
  const fields = changedFields(settings, changes);
  const crossed = fields.filter((field) => seen && !sameValue(seen[field], settings[field]));

  if (fields.length === 0) return agency;

  if (crossed.length > 0) {
    throw new HttpsError('failed-precondition', 'Someone else has changed these settings.', {
      reason: 'changed',
      current: valuesOf(settings, crossed),
    });
  }

  const [before, after] = [valuesOf(settings, fields), valuesOf(changes, fields)];

  audit(unit, { actor, action: 'edit', entity: 'agency', recordId: agency.id, before, after });

  return unit.put(AGENCY_DOCUMENT, { ...agency, ...after, updatedAt: nextUpdatedAt(agency, unit.now) });
}
