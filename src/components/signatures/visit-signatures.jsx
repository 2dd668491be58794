import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isReadyToSign } from '#domain/signatures/visit-signatures.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { signatureLabel, sinceSigningLabel } from '#src/signatures/signature-words.js';
import { signatureParams, useVisitSignatures } from '#src/signatures/use-visit-signatures.js';

/** The signatures on a visit's own screen. It takes no room where no program asks for one. */
export function VisitSignatures({ visit }) {
  const { t } = useTranslation();
  const { signers, complete, downloading } = useVisitSignatures(visit);
  const shown = signers.filter((one) => one.signature || (one.isAsked && isReadyToSign(one.visit)));

  if (shown.length === 0) return null;

  return (
    <Section title={t('fields:entity.signatures')}>
      {complete || shown.every(({ signature }) => signature) ? null : <NotDownloaded downloading={downloading} />}
      <RowGroup>
        {shown.map((signer) => (
          <SignerRow key={signer.visit.clientId} complete={complete} signer={signer} />
        ))}
      </RowGroup>
    </Section>
  );
}

function SignerRow({ signer: { visit, signature, isDue }, complete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withoutOne = complete ? t('signatures:notSigned') : t('signatures:take');

  return (
    <ListRow
      danger={complete ? !signature || isDue : false}
      detail={joinWithDots([visit.stays && visit.clientName, signature && sinceSigningLabel(t, signature, visit)])}
      icon="draw"
      title={signature ? signatureLabel(t, signature) : withoutOne}
      onPress={() => navigation.navigate(routes.signature, signatureParams(visit))}
    />
  );
}
