import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { fullName } from '../../../domain/clients/clients.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { shortened } from './values.js';

const COUNTED_ENTITIES = ['clients', 'medOrders', 'locations', 'programs'];
const WORST_FIRST = ['file', 'record', 'value'];

const shown = (value) => shortened([value ?? []].flat().join(', '), 1000);

function differences({ step, before, effect }, programNames) {
  const [from, to] =
    step.entity === 'medOrders' ? [before.source ?? {}, effect.changes.source] : [before, effect.changes];
  const valueOf = (of, field) =>
    shown(field === 'programIds' ? of[field].flatMap((id) => programNames.get(id) ?? []) : of[field]);

  return changedFields(from, to).map((field) => ({ field, before: valueOf(from, field), after: valueOf(to, field) }));
}

function describe(planned, programNames) {
  const { step, effect, client } = planned;
  const { source, label, recordNo } = effect.changes;

  return {
    entity: step.entity,
    status: effect.status,
    flag: effect.alert?.flag ?? null,
    name: step.entity === 'programs' ? step.fields.name : fullName(client),
    detail: source?.drugName ?? label ?? recordNo ?? (step.entity === 'programs' ? null : client.recordNo),
    differences: effect.status === 'changed' ? differences(planned, programNames) : [],
  };
}

// Problems with the same cause are listed once, with all of their rows.
function grouped(problems) {
  const groups = groupBy(problems, ({ file, lost, code, values }) => JSON.stringify([file, lost, code, values]));

  return sortBy(Object.values(groups), ([{ lost }]) => WORST_FIRST.indexOf(lost)).map((group) => {
    const { row, ...shared } = group[0];

    return { ...shared, rows: group.flatMap((problem) => problem.row ?? []) };
  });
}

/**
 * The preview that a supervisor or the operator sees before an import. Each list is { total, items }, with at most
 * `limit` items.
 */
export function previewOf({ steps, programNames, problems, leftOut, ignoredColumns }, { limit = Infinity } = {}) {
  const byEntity = groupBy(steps, 'step.entity');
  const listOf = (all, itemOf) => ({ total: all.length, items: all.slice(0, limit).map(itemOf) });
  const stepsWhere = (matches) => listOf(steps.filter(matches), (one) => describe(one, programNames));

  return {
    counts: COUNTED_ENTITIES.filter((entity) => byEntity[entity]).map((entity) => ({
      entity,
      ...{ new: 0, changed: 0, unchanged: 0, ...countBy(byEntity[entity], 'effect.status') },
    })),
    newPrograms: stepsWhere(({ step, effect }) => step.entity === 'programs' && effect.status === 'new'),
    forReview: stepsWhere(({ effect }) => effect.alert),
    changed: stepsWhere(({ effect }) => effect.status === 'changed' && !effect.alert),
    added: stepsWhere(({ step, effect }) => effect.status === 'new' && ['clients', 'medOrders'].includes(step.entity)),
    problems: listOf(grouped(problems), (group) => group),
    problemCount: problems.length,
    withoutProgram: (byEntity.clients ?? []).filter(({ effect }) => effect.changes.programIds?.length === 0).length,
    leftOut,
    ignoredColumns,
  };
}
