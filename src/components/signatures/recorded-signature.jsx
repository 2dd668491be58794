import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { timesToSign } from '#domain/signatures/visit-signatures.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { signatureLabel, sinceSigningLabel, timesLabel } from '#src/signatures/signature-words.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

import { OtherSignatures } from './other-signatures.jsx';
import { SignatureDrawing } from './signature-drawing.jsx';

/** The signature that counts for a client's visit, or the reason why she has none, and the ways to mend it. */
export function RecordedSignature({ signer: { visit, signature, others }, onRetake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useVisitWords();
  const { user, isSupervisor } = useAccount();
  const { strokes, signedTimes } = signature;
  const since = sinceSigningLabel(t, signature, visit);

  return (
    <Screen
      footer={<Button title={t('common:done')} onPress={() => navigation.goBack()} />}
      subtitle={visit.clientName}
      title={t('fields:entity.signatures')}
    >
      <RecordStanding record={signature} />
      <Column gap="xs">
        <Text variant="heading">{signatureLabel(t, signature)}</Text>
        <Byline record={signature} />
      </Column>
      {strokes ? (
        <>
          <SignatureDrawing label={t('fields:entity.signatures')} path={strokes} />
          <RowGroup>
            <ValueRow label={t('signatures:signedTimes')} value={timesLabel(words, signedTimes, visit.day)} />
          </RowGroup>
        </>
      ) : null}
      {since ? (
        <Notice message={timesLabel(words, timesToSign(visit), visit.day)} title={since} tone="warning" />
      ) : null}
      <Column>
        <Button title={t(strokes ? 'signatures:signAgain' : 'signatures:take')} variant="outline" onPress={onRetake} />
        {isSupervisor || signature.userId === user.id ? (
          <VoidButton entity="signatures" message={t('signatures:voiding')} record={signature} />
        ) : null}
      </Column>
      <OtherSignatures counting={signature} signatures={others} />
    </Screen>
  );
}
