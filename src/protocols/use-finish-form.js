import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { stepText } from '#domain/protocols/protocols.js';
import { dosesFrom, lacksDose, reportedDoses, timedSeconds } from '#domain/protocols/seizure-timer.js';
import { instant, longText } from '#domain/records/fields.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { eventParams } from '#src/events/event-params.js';
import { useAskIfReached } from '#src/events/use-ask-if-reached.js';
import { optional } from '#src/forms/schema.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { readingDefaults, readingFromForm, readingShape } from '#src/readings/reading-form.js';
import { useConfirmReading } from '#src/readings/use-confirm-reading.js';

import { doseLine } from './protocol-words.js';
import { finishDraftKey, finishTimer } from './timer-thunks.js';
import { useProtocolDoses } from './use-protocol-doses.js';

const joinLines = (lines) => lines.filter(Boolean).join('\n') || null;

const schemaFor = (clock) =>
  z.object({
    at: instant.refine((at) => at <= clock.now(), 'behavior:form.future'),
    ...readingShape('seizure'),
    done: z.array(z.boolean()),
    notes: optional(longText),
    reports: z.boolean(),
  });

/** The form that saves a stopped timer, and the `records` of useProtocolDoses that its report quotes. */
export function useFinishForm(timer) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmReading = useConfirmReading();
  const askIfReached = useAskIfReached();
  const { clock } = useServices();
  const records = useProtocolDoses(timer.clientId, 'seizure', { from: dosesFrom(timer) });
  const stepLine = (step) => t('protocols:finish.step', { text: stepText(step, i18n.resolvedLanguage) });

  // A step that came due is not a step that was done, so only those that she ticked are recorded.
  const doneLines = ({ done }) => timer.steps.filter((step, index) => done[index]).map(stepLine);

  async function reportOf(values) {
    const doseLines = reportedDoses(timer, records.doses, values.done).map((entry) => doseLine(t, format, entry));
    const told = [];

    for (const { reached, ...call } of timer.calls)
      if (reached || (await askIfReached(call))) told.push({ ...call, name: null });

    return { actionTaken: joinLines([...doneLines(values), ...doseLines]), told };
  }

  // The next worker looks at the medication record before she gives another dose.
  const agreesToNoDose = (outcome) =>
    !lacksDose(timer, records.doses, outcome) ||
    confirm({
      title: t('protocols:finish.noDose.title'),
      message: t('protocols:finish.noDose.message'),
      confirmLabel: t('protocols:finish.noDose.confirm'),
      cancelLabel: t('common:form.keepEditing'),
    });

  async function onSave(values) {
    const { at, done, reports } = values;
    const fields = readingFromForm('seizure', values);

    if (!(await confirmReading(fields)) || !(await agreesToNoDose({ ...fields, done }))) return false;

    const report = reports ? await reportOf(values) : undefined;
    const notes = reports ? values.notes : joinLines([values.notes, ...doneLines(values)]);
    const { reading, event } = await dispatch(finishTimer(timer, { ...fields, at, notes, report }));

    if (event) navigation.replace(routes.event, eventParams(event));
    else navigation.replace(routes.reading, { clientId: reading.clientId, id: reading.id, day: reading.day });
  }

  const form = useAppForm({
    draftKey: finishDraftKey(timer.id),
    schema: schemaFor(clock),
    defaultValues: {
      at: timer.startedAt,
      ...readingDefaults('seizure', { seizureSeconds: timedSeconds(timer) }),
      done: timer.steps.map(() => false),
      notes: '',
      reports: true,
      stoppedAt: timer.stoppedAt,
    },
    alwaysKept: ['stoppedAt'],
    // If the timer has run on since she typed, only her words still hold.
    restore: (typed) => (typed.stoppedAt === timer.stoppedAt ? typed : pick(typed, 'notes')),
    onSave,
  });

  return { form, records };
}
