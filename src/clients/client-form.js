import pick from 'lodash/pick.js';
import { z } from 'zod';

import { isTaken } from '#domain/clients/roster.js';
import { clientSchema } from '#domain/clients/schemas.js';
import { day, id, name, shortText } from '#domain/records/fields.js';
import { mergeList } from '#domain/records/merge-list.js';
import { foldName } from '#domain/typing/fold-text.js';
import { parseList } from '#domain/typing/typed-lists.js';
import { notBefore, optional, rule } from '#src/forms/schema.js';

const PLAIN_FIELDS = {
  firstName: '',
  lastName: '',
  dob: null,
  gender: null,
  recordNo: '',
  programIds: [],
  waiverType: '',
  waiverId: '',
  waiverStart: null,
  waiverEnd: null,
};

export const ALLERGY_STATES = ['unknown', 'none', 'listed'];

export function clientFormValues(client) {
  const allergies = client?.allergies;

  return {
    ...PLAIN_FIELDS,
    ...pick(client, Object.keys(PLAIN_FIELDS)),
    allergyState: allergies ? (allergies.length > 0 ? 'listed' : 'none') : 'unknown',
    allergyText: allergies?.join('\n') ?? '',
  };
}

// An unedited list of allergies is not parsed again, since an imported allergy may contain a comma.
function allergiesOf({ allergyState, allergyText }, original) {
  if (allergyState !== 'listed') return allergyState === 'none' ? [] : null;

  return allergyText === original?.allergies?.join('\n') ? original.allergies : parseList(allergyText);
}

const ALLERGY_FIELDS = ['allergyState', 'allergyText'];

function mergedAllergies({ typed, madeOn, current }) {
  const bothChanged =
    ALLERGY_FIELDS.some((field) => field in typed) && ALLERGY_FIELDS.some((field) => madeOn[field] !== current[field]);
  const listOf = ({ allergyState = 'listed', allergyText = '' }) =>
    allergyState === 'listed' ? parseList(allergyText) : [];
  const list = mergeList(
    { before: listOf(madeOn), after: listOf({ ...madeOn, ...typed }), onto: listOf(current) },
    foldName,
  );

  return bothChanged && list.length > 0 ? { allergyState: 'listed', allergyText: list.join('\n') } : {};
}

/**
 * Merges a restored draft with a client who has changed since. Only the allergies and programs that the draft's author
 * added or removed are changed.
 */
export function mergeClientDraft({ typed, madeOn, current }) {
  const programs = { before: madeOn.programIds, after: typed.programIds, onto: current.programIds };

  return {
    ...mergedAllergies({ typed, madeOn, current }),
    // Programs merge only if the draft has the list that it was made on. Without that list, a program that someone has
    // since removed would look like an addition, and give its workers access again.
    ...(typed.programIds && madeOn.programIds && { programIds: mergeList(programs) }),
  };
}

export const clientFormSchema = ({ original, clients, today }) =>
  z
    .object({
      firstName: name,
      lastName: name,
      dob: day.refine((dob) => dob <= today, 'roster:client.bornLater'),
      gender: optional(shortText),
      recordNo: name.refine(
        (value) => value === original?.recordNo || !isTaken(clients, 'recordNo', value, original?.id),
        'roster:client.numberTaken',
      ),
      programIds: z.array(id),
      waiverType: optional(shortText),
      waiverId: optional(shortText),
      waiverStart: optional(day),
      waiverEnd: optional(day),
      allergyState: z.enum(ALLERGY_STATES),
      allergyText: z.string(),
    })
    .check(
      notBefore('waiverEnd', 'waiverStart'),
      rule(
        'allergyText',
        (values) => values.allergyState !== 'listed' || allergiesOf(values).length > 0,
        'validation:required',
      ),
      rule(
        'allergyText',
        (values) => clientSchema.shape.allergies.safeParse(allergiesOf(values)).success,
        'validation:tooLong',
      ),
    )
    .transform((values) => ({ ...pick(values, Object.keys(PLAIN_FIELDS)), allergies: allergiesOf(values, original) }));
