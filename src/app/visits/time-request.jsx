import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { dayOf } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { visitIdOf, waitingRequests } from '#domain/visits/requested-time.js';
import { CHOICE_FIELDS, completeChoice } from '#domain/visits/visit-choice.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { HousematesLaterNotice } from '#src/components/groups/housemates-later-notice.jsx';
import { SharedReasonNotice } from '#src/components/groups/shared-reason-notice.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { TimesFields } from '#src/components/visits/times-fields.jsx';
import { VisitPicker } from '#src/components/visits/visit-picker.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useField } from '#src/forms/use-field.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToast } from '#src/toast/use-toast.js';
import { forgetMissedPunch, selectMissedPunches } from '#src/visits/punch-thunks.js';
import { aboutVisit, sendRequest } from '#src/visits/time-request-thunks.js';
import { useTimesForm } from '#src/visits/use-times-form.js';
import { useRoster } from '#src/visits/use-visit-choice.js';

/**
 * A worker asks for a visit's times to be changed or added. `id` and `day` name the visit. A visit that was never
 * clocked has no id: `requestId` and `day` then name a waiting request to edit. `known` has values to start from, such
 * as a failed punch's time.
 */
export function TimeRequestScreen({ route: { params: { id, requestId, day, known = {} } = {} } }) {
  const { t } = useTranslation();
  const title = t('history:request.title');
  const { user } = useAccount();
  const requests = useRecords('timeRequests', day ? { userId: user.id, from: day, to: day } : null);
  const earlier = requestId
    ? requests.records.find((request) => request.id === requestId)
    : waitingRequests(requests.records).find((request) => visitIdOf(request) === id);

  if (requests.loading || (requestId && !earlier)) return <MissingRecord result={requests} title={title} />;

  return (
    <WithOriginal entity="visits" params={{ id, day, userId: user.id, withRemoved: true }} title={title}>
      {(visit) => <RequestForm earlier={earlier} known={known} visit={visit} />}
    </WithOriginal>
  );
}

function RequestForm({ visit, earlier, known }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const roster = useRoster();
  const { user, agency } = useAccount();
  const startOnly = Boolean(visit) && isClockedIn(visit) && !visit.deleted;
  const missed = useSelector(selectMissedPunches).filter(
    (one) => visit && one.visit?.id === visit.id && (one.side === 'in' || !startOnly),
  );

  function serviceOf(wanted, inAt) {
    if (visit) return aboutVisit(visit);

    const { choice } = completeChoice(wanted, roster);

    return { ...choice, clientName: fullName(roster.clients.get(choice.clientId)), day: dayOf(inAt, agency.timezone) };
  }

  const form = useTimesForm({
    visit,
    startOnly,
    draftKey: `timeRequest/${visit?.id ?? earlier?.id ?? known.inAt ?? 'new'}`,
    shape: { choice: z.custom((wanted) => visit || !completeChoice(wanted, roster).missing) },
    defaultValues: {
      choice: pick(earlier, CHOICE_FIELDS),
      ...pickBy(pick(earlier, 'inAt', 'outAt', 'reason')),
      reasonCode: earlier?.reasonCode?.code ?? null,
      ...Object.fromEntries(missed.map(({ side, at }) => [`${side}At`, at])),
      ...known,
    },
    async onSave({ choice, ...times }) {
      const answered = known.inAt ? [known.inAt] : missed.map(({ at }) => at);

      await dispatch(sendRequest({ ...serviceOf(choice, times.inAt), ...times }, earlier));
      for (const at of answered) await dispatch(forgetMissedPunch(at));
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
      <Notice message={t(startOnly ? 'history:request.explainStart' : 'history:request.explain')} />
      {visit ? null : <ChoiceFields control={form.control} roster={roster} />}
      <SharedReasonNotice visit={visit} />
      <TimesFields
        control={form.control}
        reasonHint={t('history:request.reasonHint')}
        startOnly={startOnly}
        userId={user.id}
        visitId={visit?.id ?? (earlier && visitIdOf(earlier))}
      />
    </FormScreen>
  );
}

function ChoiceFields({ control, roster }) {
  const { value, change, frame } = useField({ control, name: 'choice' });
  const completed = completeChoice(value, roster);

  return (
    <Column ref={frame.ref} collapsable={false} gap="lg">
      <VisitPicker {...completed} showErrors={Boolean(frame.error)} onChange={change} />
      <HousematesLaterNotice choice={completed.choice} roster={roster} />
    </Column>
  );
}
