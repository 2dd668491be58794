import max from 'lodash/max.js';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addDays } from '#domain/calendar/days.js';
import { placeIdOf } from '#domain/clients/places.js';
import { clientIdsOf } from '#domain/shifts/houses.js';
import { daysAround, previewPlans } from '#domain/shifts/plan-preview.js';
import { summarizeWarnings } from '#domain/shifts/shift-warnings.js';
import { completeChoice } from '#domain/visits/visit-choice.js';
import { useScheduleUnitWarnings } from '#src/authorizations/use-schedule-warnings.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { useToast } from '#src/toast/use-toast.js';
import { useRoster } from '#src/visits/use-visit-choice.js';

import { savePlans, shiftRefusal } from './plan-thunks.js';
import { firstShiftOf, patternFromForm, plansToSave, shiftFormSchema } from './shift-form.js';
import { useClockInWarnings } from './use-clock-in-warnings.js';
import { useCandidates, useScheduleOf } from './use-schedule.js';
import { useShiftPlans } from './use-shifts.js';
import { useWarningWords } from './use-warning-words.js';

const NOTHING_PLANNED = { added: [], planned: [], around: [] };

// What the form's values would save, as far as they are filled in.
function useProposal(values, editing) {
  const { timezone } = useAccount().agency;
  const [now, today] = [useNow(), useToday()];
  const roster = useRoster();
  const users = useRecordsById('users');
  const picked = useMemo(() => completeChoice(values.choice, roster), [values.choice, roster]);
  const residentIds = useMemo(() => {
    const { locationId, programId } = picked.choice;
    const house = locationId && { placeId: placeIdOf(roster.locations.get(locationId)), programId };

    return house ? clientIdsOf(house, { locations: [...roster.locations.values()], clientsById: roster.clients }) : [];
  }, [picked, roster]);

  return useMemo(() => {
    const { data } = shiftFormSchema.safeParse(values);
    const wholeHouse = values.wholeHouse && (Boolean(editing) || residentIds.length > 1);
    const pattern =
      data && !picked.missing && patternFromForm({ ...data, ...picked, wholeHouse }, { ...roster, users });
    const first = pattern && firstShiftOf(pattern, { now, today, timezone });

    return {
      ...{ picked, residentIds },
      first: first ? { ...first, id: editing?.shift.id ?? first.id } : null,
      proposed: first ? plansToSave(pattern, editing) : null,
    };
  }, [values, editing, picked, residentIds, roster, users, now, today, timezone]);
}

// The shifts that the proposed plans would make or change, and their warnings in words.
function usePreview({ proposed, first }) {
  const { agency } = useAccount();
  const [now, today] = [useNow(), useToday()];
  const { sentence } = useWarningWords();
  const from = max([proposed?.[0]?.startDate, addDays(today, -1)]);
  const plans = useShiftPlans(from);
  const { added, planned, around } = useMemo(
    () => (proposed ? previewPlans(proposed, plans.records, { from, now, agency }) : NOTHING_PLANNED),
    [proposed, plans.records, from, now, agency],
  );
  const known = useScheduleOf(around, first && daysAround({ from, to: first.day }, agency.weekStart));
  const warnings = useMemo(() => summarizeWarnings(planned, known.schedule), [planned, known.schedule]);
  const ofUnits = useScheduleUnitWarnings(planned, known.schedule, added);
  const { warningsFor, ...clockIns } = useClockInWarnings();
  const ofClockIns = useMemo(() => warningsFor(added), [warningsFor, added]);

  return {
    planned,
    warnings: [...ofClockIns, ...warnings.map(sentence), ...ofUnits],
    ...jointState([plans, known, clockIns]),
  };
}

/**
 * The `proposal` that a form's values make, and its `preview`. `save({ cancelLabel })` asks about any warnings, and gives `{ plan }`,
 * or null if the supervisor backed out. The plan is the one to undo, and is null if nothing had changed.
 */
export function useShiftSave(values, editing) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { clock } = useServices();
  const proposal = useProposal(values, editing);
  const preview = usePreview(proposal);

  async function save({ cancelLabel }) {
    const { picked, proposed } = proposal;
    const question = {
      title: t('shifts:form.check'),
      message: preview.warnings.join('\n\n'),
      confirmLabel: t('shifts:form.saveAnyway'),
      cancelLabel,
    };

    if (editing && !editing.andLater && editing.shift.endAt <= clock.now()) throw shiftRefusal('shifts:hasEnded');
    if (picked.missing) throw shiftRefusal(`clock:picker.missing.${picked.missing}`);
    if (!proposed) throw shiftRefusal('shifts:form.nothingAhead');
    if (preview.warnings.length > 0 && !(await confirm(question))) return null;

    return { plan: proposed.length > 0 ? await dispatch(savePlans(proposed)) : null };
  }

  return { proposal, preview, save };
}

/**
 * The form for a new shift, or for a change to one. Besides the `form` it gives what is `picked` (see `completeChoice`), the
 * `residentIds` of that location, the `first` shift with its `candidates`, and the `preview` with its `warnings`.
 *
 * @param {{ defaultValues: object, editing?: import('./shift-form.js').Editing }} options
 */
export function useShiftForm({ defaultValues, editing }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useAppForm({
    draftKey: editing ? `shift/${editing.shift.id}${editing.andLater ? '-later' : ''}` : 'shift/new',
    schema: shiftFormSchema,
    defaultValues,
    alwaysKept: ['startDate'],
    onSave: save,
  });
  const values = useWatch({ control: form.control });
  const { proposal, preview, save: saveProposal } = useShiftSave(values, editing);
  const { candidates } = useCandidates(proposal.first);

  async function save() {
    const saved = await saveProposal({ cancelLabel: t('common:form.keepEditing') });

    if (saved?.plan) toast(t('shifts:saved'));

    return Boolean(saved);
  }

  return { form, values, ...proposal, preview, candidates };
}
