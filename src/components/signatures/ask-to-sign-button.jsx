import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { routes } from '#src/navigation/routes.js';
import { signatureParams, useVisitSignatures } from '#src/signatures/use-visit-signatures.js';
import { useVisit } from '#src/visits/use-visit.js';

/** Begins taking a ClientVisit's signature. The other props are a Button's. */
export function AskToSignButton({ visit, ...rest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      compact
      title={t('signatures:question.ask', { name: visit.clientName })}
      onPress={() => navigation.navigate(routes.signature, { ...signatureParams(visit), ask: true })}
      {...rest}
    />
  );
}

/** For a resident who has left a group visit that goes on. It draws nothing unless her signature is due. */
export function AskLeaverToSign({ visit, style }) {
  const { signers } = useVisitSignatures(useVisit({ id: visit.id, day: visit.day }).record);
  const isDue = signers.some((signer) => signer.isDue && signer.visit.clientId === visit.clientId);

  return isDue ? <AskToSignButton style={style} visit={visit} /> : null;
}
