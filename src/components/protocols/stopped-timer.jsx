import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { stepText } from '#domain/protocols/protocols.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ReadingFields } from '#src/components/readings/reading-fields.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useJustOpened } from '#src/medications/use-just-opened.js';
import { changeTimer, noteCall } from '#src/protocols/timer-thunks.js';
import { useFinishForm } from '#src/protocols/use-finish-form.js';
import { useStartTimer } from '#src/protocols/use-start-timer.js';

import { CancelTimerButton } from './cancel-timer-button.jsx';
import { StepMedication } from './step-medication.jsx';

/** The seizure timer's screen once it has stopped: the form that saves the seizure and its report. */
export function StoppedTimer({ timer }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const justOpened = useJustOpened();
  const { id, clientId, steps } = timer;
  const another = useStartTimer(clientId);
  const { form, records } = useFinishForm(timer);
  const { control } = form;
  const resume = () => dispatch(changeTimer(id, { stoppedAt: null }));

  return (
    <FormScreen
      form={form}
      saveDisabled={justOpened || records.loading}
      subtitle={useClientName(clientId)}
      title={t('protocols:finish.title')}
    >
      <Pair>
        <Button compact title={t('protocols:finish.resume')} variant="outline" onPress={resume} />
        <Button compact title={t('protocols:finish.another')} variant="outline" onPress={another.onPress} />
      </Pair>
      <EmergencyCalls onDial={(call) => dispatch(noteCall(id, call))} />
      <DateTimeField control={control} label={t('protocols:began')} name="at" />
      <ReadingFields control={control} readingType="seizure" />
      {steps.length > 0 ? (
        <Section gap="sm" title={t('protocols:finish.done')}>
          {steps.map((step, index) => (
            <Column key={index} gap="sm">
              <ToggleField
                checkbox
                control={control}
                label={stepText(step, i18n.resolvedLanguage)}
                name={`done.${index}`}
              />
              <StepMedication records={records} step={step} steps={steps} />
            </Column>
          ))}
        </Section>
      ) : null}
      <TextField
        multiline
        optional
        control={control}
        hint={t('events:hint.seizure')}
        label={t('events:field.whatHappened')}
        name="notes"
      />
      <ToggleField
        control={control}
        hint={t('protocols:finish.reportsHint')}
        label={t('protocols:finish.reports')}
        name="reports"
      />
      <CancelTimerButton timer={timer} onCancelled={form.leave} />
    </FormScreen>
  );
}
