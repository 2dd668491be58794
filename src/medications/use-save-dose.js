import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { needsOnCall } from '#domain/medications/dose-flags.js';
import { keptReading } from '#domain/medications/dose-readings.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { SCALE_MEASURE } from '#domain/orders/reading-rules.js';
import { isOutsideLimits } from '#domain/readings/reading-limits.js';
import { useAction } from '#src/hooks/use-action.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

import { explainsSlot, readingCallsNurse } from './reading-first.js';
import { useDoseReadings } from './use-dose-readings.js';
import { entryParams, slotParams } from './use-open-slot.js';

/** Saves what a new dose's form holds: its readings, and then the dose, the refusal or the reason that none was given. */
export function useSaveDose({ context, slot, now }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const readings = useDoseReadings(context, { day: slot?.day, now });
  const { order, timezone } = context;

  async function create(fields) {
    const entry = await dispatch(createRecord('medAdmins', doseRecord({ order, slot, timezone }, fields)));

    toast(t(`medications:form.saved.${entry.status}`));

    return entry;
  }

  async function withhold(step, version, { readingsTaken, notes, varianceReason }) {
    const fields = { reason: step.ruling.outcome, readingsTaken, notes, varianceReason };

    if (explainsSlot(slot, step)) await dispatch(createRecord('omissions', omissionRecord(slot, version, fields)));
    toast(explainsSlot(slot, step) ? t(`dosing:ruling.saved.${step.ruling.outcome}`) : t('dosing:ruling.savedReading'));
  }

  // The readings are saved first, so that they are kept whatever becomes of the dose.
  async function record(entered, step, version) {
    const { withholds } = step;
    const callsNurse = readingCallsNurse(slot, step, entered.status);
    const typed = step.typed.map((reading) =>
      callsNurse && reading[SCALE_MEASURE] ? { ...reading, callNurseFor: version.drugName } : reading,
    );
    const notes = withholds && !explainsSlot(slot, step) ? entered.notes : null;
    const saved = await readings.save(typed, entered.givenAt, notes);

    if (!saved) return false;

    const fields = { ...entered, readingsTaken: saved.length > 0 ? saved.map(keptReading) : null };
    const entry = await (withholds ? withhold(step, version, fields) : create(fields));
    const isNew = ({ id, readingType }) => id !== readings.fresh(readingType, entered.givenAt)?.id;
    const urgent = saved.find(
      (reading) => (callsNurse && reading.callNurseFor) || (isNew(reading) && isOutsideLimits(reading)),
    );

    if (entry && needsOnCall(entry, context)) navigation.replace(routes.dose, entryParams(entry));
    else if (urgent) navigation.replace(routes.reading, entryParams(urgent));

    return true;
  }

  // Opens the "not given" form. A reading that was typed is saved on the way, so that it is not lost.
  const explain = useAction(async (form, typed, at, notes) => {
    const open = () => navigation.replace(routes.omission, slotParams(slot));

    if (typed.length === 0) open();
    else if (await readings.save(typed, at, notes)) await form.leaveBy(open);
  });

  return { record, explain: explain.run, freshReading: readings.fresh };
}
