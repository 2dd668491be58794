import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { doseConcerns } from '#domain/medications/dose-checks.js';
import { withScaleAmount } from '#domain/medications/dose-readings.js';
import { orderedFields, versionRecorded, versionToGive } from '#domain/medications/dose-record.js';
import { doseRights } from '#domain/medications/dose-rights.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { editRecord } from '#src/store/record-thunks.js';

import { doseFormSchema, fieldsFrom, restoredDose, valuesFrom } from './dose-form.js';
import { explainsSlot, readingStep } from './reading-first.js';
import { useDosageForTime } from './use-dosage-for-time.js';
import { useFollowRuling } from './use-follow-ruling.js';
import { useReadingExpiry } from './use-reading-expiry.js';
import { useSaveDose } from './use-save-dose.js';

/** The form that records a dose on `slot`, or as needed without one, or that edits `original`. */
export function useDoseForm({ context, slot, original, prnReason }) {
  const { cipher, clock } = useServices();
  const { user } = useAccount();
  const dispatch = useDispatch();
  const now = useNow();
  const { order, timezone } = context;
  const saving = useSaveDose({ context, slot, now });
  // The id is chosen now, so that the checks never mistake this entry for a colleague's once it is saved.
  const [id] = useState(() => cipher.randomId());
  const base = original ?? {
    id,
    orderId: order.id,
    clientId: order.clientId,
    slotId: slot?.id,
    scheduledAt: slot?.scheduledAt,
  };
  const asNeeded = !base.slotId;
  const overdue = !original && now >= base.scheduledAt + DOSE_WINDOW;
  const needsChangeReason = Boolean(original) && doseRights(user, original, now).needsReason;

  // An edit keeps the order as it was recorded, unless it moves the dose to a time when another version was in force.
  const keepsItsOrder = (entry) => original && versionToGive(order, entry) === versionToGive(order, original);
  const versionOf = (entry) => (keepsItsOrder(entry) ? versionRecorded(original, order) : versionToGive(order, entry));
  const concernsOf = (entry) => doseConcerns(entry, context, versionOf(entry));

  // A half-typed time is replaced by the ordered one, so that it raises no concern of its own.
  function timeOf(values, at) {
    const { givenAt } = fieldsFrom(values, at);

    return typeof givenAt === 'number' ? givenAt : Math.min(base.scheduledAt ?? at, at);
  }

  const versionFor = (values, at = clock.now()) => versionOf({ ...base, givenAt: timeOf(values, at) });
  // An edit asks for no reading. A reading is corrected on its own screen.
  const stepOf = (values, at) => readingStep(original ? {} : versionFor(values, at), values);
  // A dose that was given with no site on record can still be corrected in other ways.
  const needsSite = (values) => Boolean(versionFor(values).siteKind) && original?.status !== 'given';

  // The entry for the dose checks. A half-typed amount is likewise replaced by the ordered one.
  function entryOf(values, at) {
    const { typed, withholds } = stepOf(values, at);
    const entry = { readingsTaken: typed, ...base, ...fieldsFrom(values, at), givenAt: timeOf(values, at) };
    const { dose } = withScaleAmount(versionOf(entry), entry.readingsTaken);

    if (withholds) return { ...entry, status: 'omitted' };

    return { ...entry, doseGiven: typeof entry.doseGiven === 'number' ? entry.doseGiven : dose };
  }

  // A reading that is still to be typed is an empty field, and nothing to warn of.
  const concernsFor = (values, at) =>
    concernsOf(entryOf(values, at)).filter(({ name }) => name !== 'noReading' || !stepOf(values, at).isWaiting);

  function needsReason(values) {
    const known = original && !original.varianceReason ? concernsOf(original).map(({ name }) => name) : [];

    return concernsFor(values, clock.now()).some(({ name }) => !known.includes(name));
  }

  function record(values, at) {
    const fields = { id, ...fieldsFrom(values, at) };

    return saving.record(fields, stepOf(values, at), versionFor(values, at));
  }

  function edit(fields, reason) {
    const entry = { ...original, ...fields };
    const ordered = keepsItsOrder(entry) ? {} : orderedFields(versionToGive(order, entry));

    return dispatch(editRecord('medAdmins', original, { ...fields, ...ordered }, { reason }));
  }

  const { dose, doseUpTo, unit, route, effectiveFrom } = withScaleAmount(
    versionOf({ givenAt: now, ...base }),
    original?.readingsTaken,
  );
  const occasion = original ? {} : { openedAt: now, orderedFrom: effectiveFrom };
  // With a range, only the worker knows how much she gave.
  const ordered = original?.status === 'given' ? {} : { doseGiven: doseUpTo ? null : dose, unit, route };
  const usualTiming = overdue ? null : 'now';
  const form = useAppForm({
    draftKey: `dose/${original?.id ?? slot?.id ?? order.id}`,
    schema: doseFormSchema({ clock, timezone, asNeeded, original, needsReason, needsChangeReason, stepOf, needsSite }),
    defaultValues: {
      ...valuesFrom({ prnReason, ...original, ...ordered }),
      timing: original ? 'earlier' : usualTiming,
      changeReason: '',
      ...occasion,
    },
    alwaysKept: Object.keys(occasion),
    restore: (draft) => (original ? draft : restoredDose(draft, occasion, asNeeded)),
    onSave: (values) => (original ? edit(fieldsFrom(values), values.changeReason) : record(values, clock.now())),
  });
  const values = useWatch({ control: form.control });
  const entry = entryOf(values, now);
  const version = withScaleAmount(versionOf(entry), entry.readingsTaken);
  const step = stepOf(values, now);
  const expired = useReadingExpiry(form, values, step, now);

  useDosageForTime(form, { version, chosenTime: original ? null : `${values.timing} ${values.givenAt}` });
  useFollowRuling(form, version, step);

  return {
    context,
    step,
    expired,
    explainsSlot: explainsSlot(slot, step),
    explain: () =>
      saving.explain(form, step.typed, Math.min(timeOf(values, clock.now()), clock.now()), values.notes || null),
    freshReading: (type) => saving.freshReading(type, timeOf(values, clock.now())),
    form,
    values,
    entry,
    version,
    now,
    asNeeded,
    overdue,
    needsChangeReason,
    concerns: concernsFor(values, now),
  };
}
