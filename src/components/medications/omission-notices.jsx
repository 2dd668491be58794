import { useTranslation } from 'react-i18next';

import { doseRights } from '#domain/medications/dose-rights.js';
import { Byline } from '#src/components/byline.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { omissionLabel } from '#src/medications/dose-words.js';

import { ReadingsTaken } from './readings-taken.jsx';
import { VoidButton } from './void-button.jsx';

/** A slot's "not given" records. They stay in view when the dose is given after all, and when they are voided. */
export function OmissionNotices({ omissions = [] }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();

  return omissions.map((omission) => {
    const { id, authorName, reason, notes, varianceReason, voided, voidReason } = omission;
    const lines = [
      omissionLabel(t, { reason, notes }),
      varianceReason,
      voided && t('medications:void.done', { reason: voidReason }),
    ];

    return (
      <Notice
        key={id}
        icon={voided ? 'cancel' : undefined}
        message={lines.filter(Boolean).join('\n')}
        title={t('medications:form.omittedBy', { name: authorName })}
        tone={voided ? 'neutral' : 'warning'}
      >
        <ReadingsTaken record={omission} />
        <Byline record={omission} />
        <RecordStanding record={omission} />
        {!voided && doseRights(user, omission, now).mayChange ? (
          <VoidButton
            compact
            entity="omissions"
            message={t('medications:void.omission')}
            record={omission}
            title={t('medications:void.omissionAction')}
          />
        ) : null}
      </Notice>
    );
  });
}
