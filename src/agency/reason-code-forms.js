import { z } from 'zod';

import { MOST_REASON_CODES, parseReasonCodes } from '#domain/agency/reason-codes.js';

/** The schema of a field in which a list of reason codes is typed. It gives the list, or null for none. */
export const typedReasonCodes = (t) =>
  z.string().transform((text, context) => {
    const { value, cause, line } = parseReasonCodes(text);

    if (cause) context.addIssue(t(`agency:reasonCodes.problem.${cause}`, { line, most: MOST_REASON_CODES }));

    return value;
  });

/** The schema of a ReasonCodeField. It gives the chosen ReasonCode, or null in an agency without `codes`. */
export const chosenReasonCode = (codes) =>
  z
    .string()
    .nullish()
    .transform((chosen) => codes?.find(({ code }) => code === chosen) ?? null)
    .refine((chosen) => Boolean(chosen) || !codes, 'validation:required');
