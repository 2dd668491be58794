import { dayOf } from '../../../domain/calendar/days.js';
import { fullName } from '../../../domain/clients/clients.js';
import { newRecord } from '../../../domain/records/new-record.js';
import { sharingRecordNo } from '../clients/record-numbers.js';
import { commit } from '../records/commit.js';
import { reviewItem } from '../records/review-items.js';
import { inUnit } from '../records/unit-of-work.js';
import { ImportProblem } from './problems.js';
import { effectOf } from './steps.js';
import { IMPORT_REASON, supervisorEdits } from './supervisor-edits.js';

const parentsOf = ({ fields: { clientId, programIds = [] } }) =>
  clientId ? [['clients', clientId]] : programIds.map((id) => ['programs', id]);

function openAlert(unit, { flag, detail }, { id, entity, record, actor }) {
  const about = { userId: actor.id, authorName: actor.displayName, day: dayOf(unit.now, unit.agency.timezone) };

  unit.put('alerts', reviewItem(unit, { id, entity, record, flags: [flag], detail, resolution: null, ...about }));
}

async function write(unit, { entity, id }, { changes: values, alert }, { before, client, actor }) {
  if (entity === 'alerts') return openAlert(unit, alert, { id, entity: 'clients', record: client, actor });

  const origin = { id, author: actor, at: unit.now, timezone: unit.agency.timezone };
  const changes = before ? values : newRecord(entity, values, origin);
  const record = await commit(unit, { entity, before, changes, actor, reason: IMPORT_REASON });

  if (alert) openAlert(unit, alert, { id: `${alert.flag}_${record.rev}`, entity, record, actor });
}

async function editsSincePreview(unit, { entity, id, seen }) {
  const before = await unit.get(entity, id);
  const isEdited = entity === 'clients' && before?.pastRevs && before.rev !== seen?.rev;

  return supervisorEdits((where) => unit.find('audit', where), isEdited ? [id] : []);
}

// A client who was added by hand, or by another import, since the preview would otherwise get a second record.
async function checkRecordNoIsFree(unit, { entity, id, fields: { recordNo } }) {
  if (entity !== 'clients' || !recordNo || (await unit.get(entity, id))) return;

  const [other] = await sharingRecordNo(unit, { id, recordNo });

  if (other) throw new ImportProblem('addedMeanwhile', { value: other.recordNo, name: fullName(other) });
}

async function applyStep(unit, step, { actor, edits }) {
  const { entity, id, seen = {} } = step;
  const before = (await unit.get(entity, id)) ?? null;
  const parents = await Promise.all(parentsOf(step).map((key) => unit.get(...key)));
  const effect = effectOf(step, before, { edits, seen });

  if (!parents.every(Boolean)) throw new ImportProblem('stale');
  if (effect.status !== 'unchanged') await write(unit, step, effect, { before, client: parents[0], actor });

  return effect;
}

/**
 * Applies one batch of steps in one transaction. Each step is compared with its record as it is now, not as the preview
 * saw it. It gives the number of clients for whom a supervisor's edit since then stood against the file.
 */
export const applySteps = (database, { agency, actor, now }, steps) =>
  inUnit(database, { agency, now }, async (unit) => {
    // Reading every record ahead, all at once, sends the reads as one request.
    await Promise.all(
      steps.flatMap((step) => [[step.entity, step.id], ...parentsOf(step)]).map((key) => unit.get(...key)),
    );
    await Promise.all(steps.map((step) => checkRecordNoIsFree(unit, step)));

    const edits = await Promise.all(steps.map((step) => editsSincePreview(unit, step)));
    const effects = [];

    // The record numbers were checked together above, which spares a query for each client here.
    for (const [index, step] of steps.entries())
      effects.push(await applyStep({ ...unit, recordNosChecked: true }, step, { actor, edits: edits[index] }));

    return effects.filter(({ overruled }) => overruled.length > 0).length;
  });
