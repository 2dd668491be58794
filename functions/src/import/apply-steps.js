import { dayOf } from '../../../domain/calendar/days.js';
import { newRecord } from '../../../domain/records/new-record.js';
import { commit } from '../records/commit.js';
import { reviewItem } from '../records/review-items.js';
import { inUnit } from '../records/unit-of-work.js';
import { ImportProblem } from './problems.js';
import { effectOf } from './steps.js';

const REASON = 'Import';

const parentsOf = ({ fields: { clientId, programIds = [] } }) =>
  clientId ? [['clients', clientId]] : programIds.map((id) => ['programs', id]);

function openAlert(unit, { flag, detail }, { id, entity, record, actor }) {
  const about = { userId: actor.id, authorName: actor.displayName, day: dayOf(unit.now, unit.agency.timezone) };

  unit.put('alerts', reviewItem(unit, { id, entity, record, flags: [flag], detail, resolution: null, ...about }));
}

async function applyStep(unit, step, actor) {
  const { entity, id } = step;
  const before = (await unit.get(entity, id)) ?? null;
  const parents = await Promise.all(parentsOf(step).map((key) => unit.get(...key)));
  const { status, changes: values, alert } = effectOf(step, before);

  if (!parents.every(Boolean)) throw new ImportProblem('stale');
  if (status === 'unchanged') return;
  if (entity === 'alerts') return openAlert(unit, alert, { id, entity: 'clients', record: parents[0], actor });

  const origin = { id, author: actor, at: unit.now, timezone: unit.agency.timezone };
  const changes = before ? values : newRecord(entity, values, origin);
  const record = await commit(unit, { entity, before, changes, actor, reason: REASON });

  if (alert) openAlert(unit, alert, { id: `${alert.flag}_${record.rev}`, entity, record, actor });
}

/**
 * Applies one batch of steps in one transaction. Each step is compared with its record as it is now, not as the preview
 * saw it.
 */
export const applySteps = (database, { agency, actor, now }, steps) =>
  inUnit(database, { agency, now }, async (unit) => {
    // Reading every record ahead, all at once, sends the reads as one request.
    await Promise.all(
      steps.flatMap((step) => [[step.entity, step.id], ...parentsOf(step)]).map((key) => unit.get(...key)),
    );
    // The plan has compared every record number with the whole roster, which spares a query for each client here.
    for (const step of steps) await applyStep({ ...unit, recordNosChecked: true }, step, actor);
  });
