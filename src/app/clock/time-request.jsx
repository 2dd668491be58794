import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { fullName } from '#domain/clients.js';
import { dayOf } from '#domain/days.js';
import { CHOICE_FIELDS, settleChoice } from '#domain/visit-choice.js';
import { VisitPicker } from '#src/components/clock/visit-picker.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { TimesFields, useTimesForm } from '#src/components/visits/times-form.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useField } from '#src/forms/use-field.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRoster } from '#src/hooks/use-visit-choice.js';
import { abandonPunch } from '#src/store/punches.js';
import { createRecord } from '#src/store/saves.js';
import { useToast } from '#src/toast/use-toast.js';

export function TimeRequestScreen({ route: { params: { id, day, known = {} } = {} } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="visits" params={{ id, day }} title={t('history:request.title')}>
      {(visit) => <RequestForm known={known} visit={visit} />}
    </WithOriginal>
  );
}

function RequestForm({ visit, known }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const roster = useRoster();
  const { timezone } = useAccount().agency;

  function serviceOf(wanted, inAt) {
    if (visit) return { ...pick(visit, CHOICE_FIELDS, 'clientName', 'day'), visitId: visit.id };

    const { choice } = settleChoice(wanted, roster);

    return { ...choice, clientName: fullName(roster.clients.get(choice.clientId)), day: dayOf(inAt, timezone) };
  }

  const form = useTimesForm({
    visit,
    draftKey: `timeRequest/${visit?.id ?? known.inAt ?? 'new'}`,
    shape: { choice: z.custom((wanted) => visit || !settleChoice(wanted, roster).missing) },
    defaultValues: { choice: {}, ...known },
    async onSave({ choice, ...times }) {
      await dispatch(createRecord('timeRequests', { ...serviceOf(choice, times.inAt), ...times }));
      // A known start came from a clock-in that failed, which this request now answers.
      if (known.inAt) await dispatch(abandonPunch());
      toast(t('history:request.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      saveLabel={t('history:request.send')}
      subtitle={visit?.clientName ?? t('history:request.neverClocked')}
      title={t('history:request.title')}
    >
      <Notice message={t('history:request.explain')} />
      {visit ? null : <ChoiceFields control={form.control} roster={roster} />}
      <TimesFields control={form.control} reasonHint={t('history:request.reasonHint')} />
    </FormScreen>
  );
}

function ChoiceFields({ control, roster }) {
  const { value, change, frame } = useField({ control, name: 'choice' });

  return (
    <Column ref={frame.ref} collapsable={false} gap="lg">
      <VisitPicker {...settleChoice(value, roster)} insist={Boolean(frame.error)} onChange={change} />
    </Column>
  );
}
