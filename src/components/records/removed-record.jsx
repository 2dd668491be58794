import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { subjectOf } from '#domain/records/record-subject.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useSubjectWords } from '#src/review/use-subject-words.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

import { ChangeHistory } from './change-history.jsx';
import { RecordFields } from './record-fields.jsx';

/**
 * The screen that shows a removed record to its author or a supervisor. A supervisor can restore it, with a reason.
 *
 * @param {{ entity: string, record: object }} props
 */
export function RemovedRecord({ entity, record }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { isSupervisor } = useAccount();
  const { title, what, when } = useSubjectWords()(entity, subjectOf(entity, record));

  const restore = useAction(async () => {
    const reason = await confirm({
      title: t('review:removed.question'),
      message: joinWithDots([title, what, when]),
      confirmLabel: t('review:confirm'),
      reason: { hint: t('review:reasonHint') },
    });

    if (!reason) return;

    await dispatch(editRecord(entity, record, { deleted: false }, { reason }));
    toast(t('review:removed.restored'));
  });

  return (
    <Screen
      footer={
        isSupervisor ? (
          <Button busy={restore.busy} title={t('review:removed.restore')} variant="outline" onPress={restore.run} />
        ) : null
      }
      subtitle={useClientName(record.clientId)}
      title={t(`fields:entity.${entity}`)}
    >
      <Notice
        icon="trash-can-outline"
        message={t('review:removed.message')}
        title={t('review:removed.title')}
        tone="neutral"
      />
      <RecordStanding record={record} />
      <RecordFields record={{ ...record, deleted: false }} />
      <Byline record={record} />
      <ChangeHistory record={record} />
    </Screen>
  );
}
