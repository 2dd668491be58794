import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineContext } from '#src/components/layout/offline-banner.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordedSignature } from '#src/components/signatures/recorded-signature.jsx';
import { SignerForm } from '#src/components/signatures/signer-form.jsx';
import { SignerLanguage } from '#src/components/signatures/signer-language.jsx';
import { Signing } from '#src/components/signatures/signing.jsx';
import { useVisitSignatures } from '#src/signatures/use-visit-signatures.js';
import { useVisit } from '#src/visits/use-visit.js';

/**
 * One client's signature for a visit: the worker says who signs, the client signs, and the worker sees what was saved. With the
 * param `ask`, it begins a new one even if she has signed before.
 */
export function SignatureScreen({ route: { params } }) {
  const { t } = useTranslation();
  const result = useVisit({ id: params.visitId, day: params.day });
  const { signers, ...state } = useVisitSignatures(result.record);
  // Null until the worker begins to take a signature. Then { answers?, isHandedOver? }.
  const [taking, setTaking] = useState(params.ask ? {} : null);
  const signer = signers.find(({ visit }) => visit.clientId === params.clientId);

  if (!signer) return <MissingRecord result={result.record ? state : result} title={t('fields:entity.signatures')} />;

  if (taking?.isHandedOver) {
    const { answers } = taking;

    // The offline banner means nothing to a client, and would take room from her tasks.
    return (
      <OfflineContext value={null}>
        <SignerLanguage clientId={params.clientId}>
          {(switchLanguage) => (
            <Signing
              answers={answers}
              switchLanguage={switchLanguage}
              visit={signer.visit}
              onEnd={(saved) => setTaking(saved ? null : { answers })}
            />
          )}
        </SignerLanguage>
      </OfflineContext>
    );
  }

  if (signer.signature && !taking) return <RecordedSignature signer={signer} onRetake={() => setTaking({})} />;

  return (
    <SignerForm
      earlier={taking?.answers}
      signer={signer}
      onHandOver={(answers) => setTaking({ answers, isHandedOver: true })}
    />
  );
}
