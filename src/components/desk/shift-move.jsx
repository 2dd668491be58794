import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useLookAhead } from '#src/authorizations/use-outlooks.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { jointState } from '#src/hooks/use-records.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { undoPlan } from '#src/shifts/plan-thunks.js';
import { shiftValues } from '#src/shifts/shift-form.js';
import { useShiftSave } from '#src/shifts/use-shift-form.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';
import { useShift } from '#src/shifts/use-shifts.js';
import { useToast } from '#src/toast/use-toast.js';

/**
 * Saves one move in the week's grid as the shift's form would, with its warnings and its question, and then calls `onDone`. It
 * draws nothing.
 *
 * @param {{ move: { shiftId: string, changes: { startDate: string, workerId?: ?string } }, onDone: Function }} props
 */
export function ShiftMove({ move, onDone }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { shift, terms, allPlans, loading } = useShift(move.shiftId);
  const [editing, setEditing] = useState(null);
  // A colleague can cancel or move a shift while it is being carried.
  const isGone = !editing && !loading && (!shift || shift.cancelled);

  if (!editing && !loading && !isGone) setEditing({ shift, terms, plans: allPlans, andLater: false });

  useEffect(() => {
    if (!isGone) return;
    toast(t('shifts:gone'), { tone: 'danger' });
    onDone();
  }, [isGone, toast, t, onDone]);

  return editing ? <Saving changes={move.changes} editing={editing} onDone={onDone} /> : null;
}

function Saving({ editing, changes, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const format = useFormat();
  const words = useShiftWords();
  const values = useMemo(() => ({ ...shiftValues(editing), ...changes }), [editing, changes]);
  const { preview, save } = useShiftSave(values, editing);
  const units = useLookAhead(editing.shift.clientId, { withHousemates: Boolean(editing.shift.placeId) });
  const { loading, downloading } = jointState([preview, units]);
  const hasBegun = useRef(false);

  const undo = useAction(async (plan) => {
    await dispatch(undoPlan(plan));
    toast(t('shifts:undo.done'));
  });

  const { run } = useAction(async () => {
    const saved = await save({ cancelLabel: t('common:cancel') });
    const to = joinWithDots([format.day(values.startDate), words.worker(values)]);

    if (saved?.plan) toast(t('desk:week.moved', { to }), { onUndo: () => undo.run(saved.plan) });
  });

  useEffect(() => {
    if (loading || downloading || hasBegun.current) return;
    hasBegun.current = true;
    run().then(onDone);
  });

  return null;
}
