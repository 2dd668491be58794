import { DEFAULT_RADIUS_M } from '../../../../domain/clients/schemas.js';
import { foldText } from '../../../../domain/typing/fold-text.js';
import { distanceM } from '../../../../domain/visits/geofence.js';
import { problemAt } from '../problems.js';
import { stableId } from '../stable-id.js';

const addressKey = ({ address }) => foldText(address ?? '').replace(/[^\p{L}\d]/gu, '');

/**
 * The steps for a person's locations. An import adds locations but never moves a stored pin, because visits were
 * verified against that pin and a supervisor may have set it at the door.
 */
export function locationSteps({ id: clientId, entries }, { stored = [], problems }) {
  const known = [...stored];
  const steps = new Map();

  for (const { at, location } of entries.filter((entry) => entry.location)) {
    const id = stableId(clientId, location.lat.toFixed(4), location.lng.toFixed(4));
    const same = known.find((one) => one.id === id || distanceM(one, location) <= (one.radiusM ?? DEFAULT_RADIUS_M));
    const label = location.address?.split(',')[0].trim() || `${location.lat}, ${location.lng}`;
    const step = { entity: 'locations', id: same?.id ?? id, fields: { clientId, label, ...location } };

    if (!same && addressKey(location) && known.some((one) => addressKey(one) === addressKey(location))) {
      problems.push(problemAt(at, 'value', { code: 'pinKept' }));
    } else if (!steps.has(step.id)) {
      steps.set(step.id, step);
      known.push({ id: step.id, ...location });
    }
  }

  return [...steps.values()];
}
