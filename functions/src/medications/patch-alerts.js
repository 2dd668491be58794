import { hasRemovalTime, patchesOn, removalStatus } from '../../../domain/medications/patches.js';
import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { inUnit } from '../records/unit-of-work.js';
import { closeAlert, SWEEP } from './missed-doses.js';

/**
 * Keeps an alert open while a dose's patch is overdue to come off. For a patch that is not yet overdue, a document in `sweeps`
 * says when the sweep must look again.
 */
export async function keepPatchInStep(unit, medAdminId) {
  const entry = await unit.get('medAdmins', medAdminId);
  const order = await unit.get('medOrders', entry.orderId);

  if (!hasRemovalTime(order)) return;

  const id = `patchLeftOn_${medAdminId}`;
  const [addenda, alert] = await Promise.all([
    unit.find('addenda', [['medAdminId', '==', medAdminId]]),
    unit.get('alerts', id),
  ]);
  const [patch] = patchesOn({ orders: [order], entries: [entry], addenda });
  const isOverdue = patch && removalStatus(patch, unit.now) === 'overdue';

  unit.put(SWEEP.collection, { id, medAdminId, checkAt: patch && !isOverdue ? patch.removeAt + DOSE_WINDOW : null });
  if (!isOverdue) return closeAlert(unit, alert);

  const item = reviewItem(unit, {
    id,
    entity: 'medAdmins',
    record: entry,
    flags: ['patchLeftOn'],
    removeAt: patch.removeAt,
    // The worker who put the patch on is seldom the one who should have taken it off.
    userId: null,
    authorName: null,
    resolution: null,
  });

  // An alert that still has its flag is open, or a supervisor has acknowledged it.
  if (!alert?.flags.length) reviseReviewItem(unit, 'alerts', alert ?? item, item);
}

/** Raises an alert for each patch that has become overdue to come off. */
export async function sweepPatches({ database, agency, now, stampTime = Date.now }) {
  const due = await database.find(agency.id, { collection: SWEEP.collection, where: [['checkAt', '<=', now]] });

  for (const { medAdminId } of due)
    await inUnit(database, { agency, now: stampTime() }, (unit) => keepPatchInStep(unit, medAdminId));
}
