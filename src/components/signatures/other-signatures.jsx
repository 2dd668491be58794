import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';

import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { signatureLabel } from '#src/signatures/signature-words.js';

/** A visit's entries other than the `counting` one: those that were voided or replaced, and a later reason why nobody could sign. */
export function OtherSignatures({ signatures, counting }) {
  const { t } = useTranslation();

  if (signatures.length === 0) return null;

  return (
    <Section title={t('signatures:others')}>
      {orderBy(signatures, 'createdAt', 'desc').map((signature) => (
        <Card key={signature.id}>
          <Text>{signatureLabel(t, signature)}</Text>
          <Text color="muted">
            {signature.voided
              ? t('medications:void.done', { reason: signature.voidReason })
              : t(signature.createdAt > counting?.createdAt ? 'signatures:later' : 'signatures:replaced')}
          </Text>
          <Byline record={signature} />
          <RecordStanding record={signature} />
        </Card>
      ))}
    </Section>
  );
}
