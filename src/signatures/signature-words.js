import { correctedSince, signedBeforeReturning } from '#domain/signatures/visit-signatures.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

/** Who signed, or why nobody could. */
export function signatureLabel(t, { signedBy, signerName, relationship, cannotSignReason, notes }) {
  if (signedBy === 'client') return t('signatures:byClient');
  if (signedBy === 'representative') return joinWithDots([t('signatures:by', { name: signerName }), relationship]);

  return joinWithDots([t('signatures:couldNot'), t(`fields:value.${cannotSignReason}`), notes]);
}

/** What has happened to a ClientVisit's times since its signature. It is empty if nothing has. */
export const sinceSigningLabel = (t, signature, visit) =>
  joinWithDots([
    signedBeforeReturning(signature, visit) && t('signatures:returned'),
    correctedSince(signature, visit) && t('signatures:corrected'),
  ]);

/** A signature's times, a line for each stay. `words` is what useVisitWords gives. */
export const timesLabel = (words, times, day) =>
  times.map(({ from, to }) => words.span({ inAt: from, outAt: to }, day)).join('\n');
