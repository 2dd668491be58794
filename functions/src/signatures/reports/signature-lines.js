import sortBy from 'lodash/sortBy.js';

import { isOfVisit } from '../../../../domain/groups/client-visits.js';
import { PAD } from '../../../../domain/signatures/strokes.js';
import {
  correctedSince,
  lacksSignature,
  signatureOf,
  signedBeforeReturning,
} from '../../../../domain/signatures/visit-signatures.js';
import { visitDaysFor } from '../../../../domain/visits/visit-span.js';
import { choiceTitle, joinNonEmpty, labelled } from '../../reports/format.js';
import { INK } from '../../reports/pdf/parts.js';

const WARNING = { color: INK.warning, bold: true };

// Three for each of the most visits that a packet takes, since voided and replaced ones count too.
const MOST_SIGNATURES = 4500;

export const signaturesQuery = (period) => ({
  entity: 'signatures',
  days: visitDaysFor(period),
  maxRecords: MOST_SIGNATURES,
});

// The schema allows only a path's letters and numbers in `strokes`, so it cannot add to this markup.
const drawing = ({ strokes }) => ({
  svg: `<svg viewBox="0 0 ${PAD.width} ${PAD.height}"><path d="${strokes}" fill="none" stroke="${INK.text}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
  width: 140,
});

function signerWords({ signedBy, signerName, relationship, cannotSignReason, notes }) {
  if (signedBy === 'nobody') return joinNonEmpty([`Could not sign: ${choiceTitle(cannotSignReason)}`, notes], '. ');
  if (signedBy === 'client') return 'Signed by the client';

  return joinNonEmpty([`Signed by ${signerName}`, relationship, 'for the client'], ', ');
}

const summaryOf = (signature, clock) =>
  joinNonEmpty(
    [
      signerWords(signature),
      joinNonEmpty([
        `Recorded by ${signature.authorName}`,
        clock.long(signature.createdAt),
        `received ${clock.long(signature.firstReceivedAt)}`,
      ]),
    ],
    '\n',
  );

function signedLines(signature, { visit, taskResults }, clock) {
  const times = signature.signedTimes.map(
    ({ from, to }) => `${clock.short(from)} to ${to ? clock.short(to) : 'no end'}`,
  );
  const changed = [
    signedBeforeReturning(signature, visit) &&
      'The client came back after this signature, which does not cover that time.',
    correctedSince(signature, visit) && 'The times were corrected after this signature.',
    taskResults.some((one) => isOfVisit(one, visit) && one.updatedAt > signature.createdAt) &&
      'Tasks were recorded or changed after this signature.',
  ];

  return [
    ['', drawing(signature)],
    ['Times signed for', times.join('\n')],
    ['Since signing', joinNonEmpty(changed, '\n'), WARNING],
  ];
}

/** The audit packet's lines on a visit's signature, as [label, text or drawing, style]. The lists are those of its visit. */
export function signatureLines({ visit, program }, { signatures, taskResults }, clock) {
  const signature = signatureOf(visit, signatures);
  const others = signatures.filter((one) => one !== signature && !one.deleted && isOfVisit(one, visit));
  const lacking = signature ? 'None since the client came back' : 'None';
  const titleOf = ({ createdAt }) => (createdAt > signature.createdAt ? 'Later entry' : 'Replaced signature');

  return [
    ['Signature', !visit.awaited && lacksSignature(visit, { program, signatures }) && lacking, WARNING],
    ['Signature', signature && summaryOf(signature, clock)],
    ...(signature?.strokes ? signedLines(signature, { visit, taskResults }, clock) : []),
    ...sortBy(others, 'createdAt').map((one) => [
      one.voided ? 'Voided signature' : titleOf(one),
      joinNonEmpty([summaryOf(one, clock), labelled('Reason for voiding', one.voidReason)], '\n'),
    ]),
  ];
}
