import { useTranslation } from 'react-i18next';

import { CANNOT_SIGN_REASONS, SIGNERS } from '#domain/signatures/schemas.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useSignerForm } from '#src/signatures/use-signer-form.js';

import { OtherSignatures } from './other-signatures.jsx';
import { VisitToSign } from './visit-to-sign.jsx';

/** The worker's step before she hands the phone over: who signs, or why nobody can. */
export function SignerForm({ signer: { visit, signature, others }, earlier, onHandOver }) {
  const { t } = useTranslation();
  const form = useSignerForm(visit, { earlier, onHandOver });
  const [signedBy, reason] = form.watch(['signedBy', 'cannotSignReason']);
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`) });
  // A reason would not replace a signature.
  const signers = SIGNERS.filter((value) => value !== 'nobody' || !signature?.strokes);

  return (
    <FormScreen
      form={form}
      saveLabel={signedBy === 'nobody' ? undefined : t('signatures:handOver')}
      subtitle={visit.clientName}
      title={t('fields:entity.signatures')}
    >
      <ChoiceField
        {...field('signedBy')}
        hint={signedBy === 'nobody' ? undefined : t('signatures:locks')}
        label={t('signatures:whoSigns')}
        options={signers.map((value) => ({ value, label: t(`signatures:signer.${value}`) }))}
      />
      {signedBy === 'representative' ? (
        <>
          <TextField {...field('signerName')} autoCapitalize="words" />
          <TextField {...field('relationship')} optional />
        </>
      ) : null}
      {signedBy === 'nobody' ? (
        <>
          <ChoiceField
            {...field('cannotSignReason')}
            options={CANNOT_SIGN_REASONS.map((value) => ({ value, label: t(`fields:value.${value}`) }))}
          />
          <TextField {...field('notes')} optional={reason !== 'other'} />
        </>
      ) : (
        <VisitToSign visit={visit} />
      )}
      <OtherSignatures signatures={others} />
    </FormScreen>
  );
}
