import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { correction } from '#domain/visits/corrections.js';
import { isClockedIn, visitSpan } from '#domain/visits/visit-span.js';
import { SharedReasonNotice } from '#src/components/groups/shared-reason-notice.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { TimesFields } from '#src/components/visits/times-fields.jsx';
import { VisitSummary } from '#src/components/visits/visit-summary.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';
import { useTimesForm } from '#src/visits/use-times-form.js';
import { useVisit } from '#src/visits/use-visit.js';

/**
 * A supervisor corrects a visit's times. Unlike other editors, this one saves against the live visit: a clock-out that
 * arrives meanwhile shows above the form, and makes no conflict.
 */
export function TimeCorrectionScreen({
  route: {
    params: { id, day, userId },
  },
}) {
  const { t } = useTranslation();
  const result = useVisit({ id, day, userId });

  if (!result.record) return <MissingRecord result={result} title={t('history:correction.title')} />;

  return <CorrectionForm visit={result.record} />;
}

function CorrectionForm({ visit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { user } = useAccount();

  // With the worker's open visits on this phone, ending one takes it off Home and Review before the server has counted again.
  useRecords('visits', isClockedIn(visit) ? { current: true, userId: visit.userId } : null);

  const form = useTimesForm({
    visit,
    draftKey: `timeCorrection/${visit.id}`,
    async onSave({ reason, reasonCode, ...times }) {
      await dispatch(
        editRecord('visits', visit, correction(visitSpan(times), { userId: user.id, reason, reasonCode }), { reason }),
      );
      toast(t('history:correction.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      saveLabel={t('history:correction.save')}
      subtitle={`${visit.authorName} · ${visit.clientName}`}
      title={t('history:correction.title')}
    >
      <VisitSummary visit={visit} />
      {isClockedIn(visit) ? <Notice message={t('history:correction.endsVisit')} /> : null}
      {visit.userId === user.id ? <Notice message={t('history:correction.ownTime')} tone="warning" /> : null}
      <SharedReasonNotice visit={visit} />
      <TimesFields
        control={form.control}
        reasonHint={t('history:correction.reasonHint')}
        userId={visit.userId}
        visitId={visit.id}
      />
    </FormScreen>
  );
}
