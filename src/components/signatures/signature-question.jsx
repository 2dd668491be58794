import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { routes } from '#src/navigation/routes.js';
import { useJustEndedVisit } from '#src/signatures/use-just-ended-visit.js';
import { signatureParams, useVisitSignatures } from '#src/signatures/use-visit-signatures.js';

/** After a clock-out, asks for each signature that the visit lacks. It goes by the records, so it outlives a restart. */
export function SignatureQuestion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacking = useVisitSignatures(useJustEndedVisit()).signers.filter(({ isLacking }) => isLacking);

  if (lacking.length === 0) return null;

  return (
    <Notice
      announce
      icon="draw"
      message={t('signatures:question.message')}
      title={t('signatures:question.title', { count: lacking.length })}
      tone="warning"
    >
      {lacking.map(({ visit }) => (
        <Button
          key={visit.clientId}
          compact
          title={t('signatures:question.ask', { name: visit.clientName })}
          onPress={() => navigation.navigate(routes.signature, signatureParams(visit))}
        />
      ))}
    </Notice>
  );
}
