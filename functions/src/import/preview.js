import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { authorizationName } from '../../../domain/authorizations/authorizations.js';
import { fullName } from '../../../domain/clients/clients.js';
import { hasPin } from '../../../domain/clients/places.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { quoted, shortened } from './values.js';

const COUNTED_ENTITIES = ['clients', 'medOrders', 'authorizations', 'locations', 'programs'];
const WORST_FIRST = ['file', 'record', 'value', 'nothing'];
const MAX_COLUMNS_NAMED = 50;
// What the preview shows of a new record, so that a column that was read as the wrong field stands out.
const SHOWN_WHEN_NEW = {
  clients: ['dob', 'programIds', 'allergies'],
  locations: ['address'],
  medOrders: ['dosageText'],
  authorizations: ['payer', 'firstDay', 'lastDay', 'totalUnits', 'weeklyUnits'],
};

const shown = (value) => shortened([value ?? []].flat().join(', '), 1000);

function differences({ step, before = {}, effect }, programNames) {
  // An import changes only a location that has no pin, so there are no earlier coordinates to show.
  const [from, to] =
    step.entity === 'medOrders'
      ? [before.source ?? {}, effect.changes.source]
      : [step.entity === 'locations' ? {} : before, effect.changes];
  const fields = effect.status === 'new' ? (SHOWN_WHEN_NEW[step.entity] ?? []) : changedFields(from, to);
  const valueOf = (of, field) =>
    shown(field === 'programIds' ? of[field]?.flatMap((id) => programNames.get(id) ?? []) : of[field]);

  return fields
    .map((field) => ({ field, before: valueOf(from, field), after: valueOf(to, field) }))
    .filter(({ field, ...values }) => values.before || values.after || (field === 'allergies' && to.allergies));
}

function describe(planned, programNames) {
  const { step, effect, client, rows = [] } = planned;
  const { source, label, recordNo } = effect.changes;
  const authorized = step.entity === 'authorizations' ? authorizationName(step.fields) : null;

  return {
    entity: step.entity,
    status: effect.status,
    flag: effect.alert?.flag ?? null,
    name: step.entity === 'programs' ? step.fields.name : fullName(client),
    detail:
      authorized ?? source?.drugName ?? label ?? recordNo ?? (step.entity === 'programs' ? null : client.recordNo),
    differences: differences(planned, programNames),
    rows: step.entity === 'programs' ? [] : rows.map(({ file, sheet = null, row }) => ({ file, sheet, row })),
  };
}

// Problems with the same cause are listed once, with all of their rows.
function grouped(problems) {
  const groups = groupBy(problems, ({ file, sheet, lost, code, values }) =>
    JSON.stringify([file, sheet, lost, code, values]),
  );

  return sortBy(Object.values(groups), ([{ lost }]) => WORST_FIRST.indexOf(lost)).map((group) => {
    const { row, ...shared } = group[0];

    return { ...shared, rows: group.flatMap((problem) => problem.row ?? []) };
  });
}

/**
 * The preview that a supervisor or the operator sees before an import. Each list is { total, items }, with at most
 * `limit` items.
 */
export function previewOf({ steps, programNames, problems, leftOut, tables }, { limit = Infinity } = {}) {
  const byEntity = groupBy(steps, 'step.entity');
  const listOf = (all, itemOf) => ({ total: all.length, items: all.slice(0, limit).map(itemOf) });
  const stepsWhere = (matches) => listOf(steps.filter(matches), (one) => describe(one, programNames));
  // A new client's location is only counted. One for a client whom the agency has is listed, as nothing else names her.
  const isListedAsNew = ({ step: { entity }, effect, client }) =>
    effect.status === 'new' &&
    (entity === 'locations' ? client.id : ['clients', 'medOrders', 'authorizations'].includes(entity));
  const [ignoredSheets, others] = partition(tables, 'optional');
  const unread = others.flatMap(({ columns }) =>
    columns.flatMap(({ heading, field }) => (field ? [] : quoted(heading))),
  );

  return {
    counts: COUNTED_ENTITIES.filter((entity) => byEntity[entity]).map((entity) => ({
      entity,
      ...{ new: 0, changed: 0, unchanged: 0, ...countBy(byEntity[entity], 'effect.status') },
    })),
    newPrograms: stepsWhere(({ step, effect }) => step.entity === 'programs' && effect.status === 'new'),
    forReview: stepsWhere(({ effect }) => effect.alert),
    changed: stepsWhere(({ effect }) => effect.status === 'changed' && !effect.alert),
    added: stepsWhere(isListedAsNew),
    problems: listOf(grouped(problems), (group) => group),
    problemCount: problems.length,
    withoutProgram: (byEntity.clients ?? []).filter(({ effect }) => effect.changes.programIds?.length === 0).length,
    withoutPin: (byEntity.locations ?? []).filter(({ before, step }) => !before && !hasPin(step.fields)).length,
    leftOut,
    tables,
    ignoredSheets: ignoredSheets.map(({ sheet }) => quoted(sheet)),
    ignoredColumns: uniq(unread).slice(0, MAX_COLUMNS_NAMED),
  };
}
