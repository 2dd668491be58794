import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { doseConcerns } from '#domain/medications/dose-checks.js';
import { needsOnCall } from '#domain/medications/dose-flags.js';
import { doseRecord, orderedFields, versionRecorded, versionToGive } from '#domain/medications/dose-record.js';
import { doseRights } from '#domain/medications/dose-rights.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

import { doseFormSchema, fieldsFrom, restoredDose, valuesFrom } from './dose-form.js';
import { useDosageForTime } from './use-dosage-for-time.js';
import { entryParams } from './use-open-slot.js';

/** The form that records a dose on `slot`, or as needed without one, or that edits `original`. */
export function useDoseForm({ context, slot, original, prnReason }) {
  const { t } = useTranslation();
  const { cipher, clock } = useServices();
  const { user } = useAccount();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const { order, timezone } = context;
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

  // The entry for the dose checks. A half-typed time or amount is replaced by the ordered one, so that it raises no
  // concern of its own.
  function entryOf(values, at) {
    const entry = { ...base, ...fieldsFrom(values, at) };
    const givenAt = typeof entry.givenAt === 'number' ? entry.givenAt : Math.min(base.scheduledAt ?? at, at);
    const { dose } = versionOf({ ...base, givenAt });

    return { ...entry, givenAt, doseGiven: typeof entry.doseGiven === 'number' ? entry.doseGiven : dose };
  }

  function needsReason(values) {
    const known = original && !original.varianceReason ? concernsOf(original).map(({ name }) => name) : [];

    return concernsOf(entryOf(values, clock.now())).some(({ name }) => !known.includes(name));
  }

  async function create(fields) {
    const entry = await dispatch(createRecord('medAdmins', doseRecord({ order, slot, timezone }, { id, ...fields })));

    toast(t(`medications:form.saved.${entry.status}`));
    if (needsOnCall(entry, context)) navigation.replace(routes.dose, entryParams(entry));
  }

  function edit(fields, reason) {
    const entry = { ...original, ...fields };
    const ordered = keepsItsOrder(entry) ? {} : orderedFields(versionToGive(order, entry));

    return dispatch(editRecord('medAdmins', original, { ...fields, ...ordered }, { reason }));
  }

  const { dose, unit, route, effectiveFrom } = versionOf({ givenAt: now, ...base });
  const occasion = original ? {} : { openedAt: now, orderedFrom: effectiveFrom };
  const ordered = original?.status === 'given' ? {} : { doseGiven: dose, unit, route };
  const usualTiming = overdue ? null : 'now';
  const form = useAppForm({
    draftKey: `dose/${original?.id ?? slot?.id ?? order.id}`,
    schema: doseFormSchema({ clock, timezone, asNeeded, original, needsReason, needsChangeReason }),
    defaultValues: {
      ...valuesFrom({ prnReason, ...original, ...ordered }),
      timing: original ? 'earlier' : usualTiming,
      changeReason: '',
      ...occasion,
    },
    alwaysKept: Object.keys(occasion),
    restore: (draft) => (original ? draft : restoredDose(draft, occasion, asNeeded)),
    onSave: (values) =>
      original ? edit(fieldsFrom(values), values.changeReason) : create(fieldsFrom(values, clock.now())),
  });
  const values = useWatch({ control: form.control });
  const entry = entryOf(values, now);
  const version = versionOf(entry);

  useDosageForTime(form, { version, chosenTime: original ? null : `${values.timing} ${values.givenAt}` });

  return {
    form,
    values,
    entry,
    version,
    now,
    asNeeded,
    overdue,
    needsChangeReason,
    concerns: concernsOf(entry),
  };
}
