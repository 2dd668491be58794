import pick from 'lodash/pick.js';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { shortText } from '#domain/records/fields.js';
import { CANNOT_SIGN_REASONS, SIGNERS } from '#domain/signatures/schemas.js';
import { newSignature } from '#domain/signatures/visit-signatures.js';
import { optional, requiredWhen } from '#src/forms/schema.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { createRecord } from '#src/store/record-thunks.js';

const FIELDS_OF = {
  client: [],
  representative: ['signerName', 'relationship'],
  nobody: ['cannotSignReason', 'notes'],
};

const schema = z
  .object({
    signedBy: z.enum(SIGNERS),
    signerName: optional(shortText),
    relationship: optional(shortText),
    cannotSignReason: optional(z.enum(CANNOT_SIGN_REASONS)),
    notes: optional(shortText),
  })
  .check(
    requiredWhen('signerName', ({ signedBy }) => signedBy === 'representative'),
    requiredWhen('cannotSignReason', ({ signedBy }) => signedBy === 'nobody'),
    requiredWhen('notes', ({ signedBy, cannotSignReason }) => signedBy === 'nobody' && cannotSignReason === 'other'),
  );

/**
 * The form that says who signs for a ClientVisit. It saves a reason why nobody can, and gives any other answers to `onHandOver`.
 * `earlier` are the answers of a try that was broken off.
 */
export function useSignerForm(visit, { earlier, onHandOver }) {
  const dispatch = useDispatch();
  const form = useAppForm({
    draftKey: `signature/${visit.id}-${visit.clientId}`,
    schema,
    defaultValues: {
      signedBy: earlier?.signedBy ?? 'client',
      signerName: earlier?.signerName ?? '',
      relationship: earlier?.relationship ?? '',
      cannotSignReason: null,
      notes: '',
    },
    async onSave(values) {
      const answers = pick(values, 'signedBy', FIELDS_OF[values.signedBy]);

      if (answers.signedBy === 'nobody') return dispatch(createRecord('signatures', newSignature(visit, answers)));
      await form.leaveBy(() => onHandOver(answers));

      return false;
    },
  });

  return form;
}
