import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useJustEndedVisit } from '#src/signatures/use-just-ended-visit.js';
import { useVisitSignatures } from '#src/signatures/use-visit-signatures.js';

import { AskToSignButton } from './ask-to-sign-button.jsx';

/** After a clock-out, asks for each signature that the visit lacks. It goes by the records, so it outlives a restart. */
export function SignatureQuestion() {
  const { t } = useTranslation();
  const due = useVisitSignatures(useJustEndedVisit()).signers.filter(({ isDue }) => isDue);

  if (due.length === 0) return null;

  return (
    <Notice
      announce
      icon="draw"
      message={t('signatures:question.message')}
      title={t('signatures:question.title', { count: due.length })}
      tone="warning"
    >
      {due.map(({ visit }) => (
        <AskToSignButton key={visit.clientId} variant={due.length > 1 ? 'outline' : 'primary'} visit={visit} />
      ))}
    </Notice>
  );
}
