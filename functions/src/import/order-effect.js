import { changedFields } from '../../../domain/records/revisions.js';
import { ImportProblem } from './problems.js';

const CLINICAL = ['drugName', 'rxcui', 'dosageText', 'prn', 'status'];

const describe = ({ drugName, dosageText }) => [drugName, dosageText].filter(Boolean).join('\n');

function alertFor(before, source) {
  if (!changedFields(before.source ?? {}, source).some((field) => CLINICAL.includes(field))) return undefined;

  return source.status === 'active'
    ? { flag: 'importChanged', detail: describe(source) }
    : { flag: 'importStopped', detail: `${source.drugName}: ${source.status}` };
}

function markUnlisted({ source }) {
  if (source?.status !== 'active' || source.listed === false) return { values: {} };

  return {
    values: { source: { ...source, listed: false } },
    alert: { flag: 'importMissing', detail: null },
  };
}

/**
 * What a step does to the stored order `before`. An import writes only an order's `source`. Caregivers give what is in
 * `versions`, which only a supervisor writes. `listed: false` says that the files lack an order that they should have.
 */
export function orderEffect(before, { clientId, source: stated }) {
  if (!before && !stated.drugName) throw new ImportProblem('stale');
  if (!before) return { values: { clientId, source: stated, versions: [] } };
  if (stated.listed === false) return markUnlisted(before);

  const source = { ...before.source, ...stated, ...(before.source?.listed === false && { listed: true }) };

  return { values: { source }, alert: alertFor(before, source) };
}
