import { z } from 'zod';

import { longText, name, phoneNumber, shortText } from '../records/fields.js';

export const CODE_STATUSES = ['fullCode', 'dnr', 'dni', 'dnrDni', 'comfortCare'];
export const RISKS = ['choking', 'falls', 'seizures', 'wandering', 'skinBreakdown', 'selfInjury'];

// The levels of the IDDSI framework, by which diets are ordered. The first of each list is the unmodified one.
export const FOOD_TEXTURES = [
  'regularFood',
  'easyToChew',
  'softBiteSized',
  'mincedMoist',
  'pureed',
  'liquidized',
  'nothingByMouth',
];
export const DRINK_THICKNESSES = ['thin', 'slightlyThick', 'mildlyThick', 'moderatelyThick', 'extremelyThick'];

/** In the order in which contacts are listed. */
export const CONTACT_ROLES = ['guardian', 'family', 'doctor', 'pharmacy', 'other'];

// Shorter than other long texts, so that the hospital sheet has room for them.
const remark = longText.max(1000, 'validation:tooLong');

const contactSchema = z.object({
  role: z.enum(CONTACT_ROLES),
  name,
  phone: phoneNumber.nullable().default(null),
  note: shortText.nullable().default(null),
});

/** What a supervisor enters for a client's About screen. They are fields of the client, so crossing edits merge. */
export const aboutFields = {
  preferredName: shortText.nullish(),
  spokenLanguage: shortText.nullish(),
  communication: remark.nullish(),
  // May have a door code, so it is on no printed page and in no export.
  howToGetIn: remark.nullish(),
  contacts: z.array(contactSchema).max(100).nullish(),
  diagnoses: z.array(name).max(100).nullish(),
  diet: remark.nullish(),
  foodTexture: z.enum(FOOD_TEXTURES).nullish(),
  drinkThickness: z.enum(DRINK_THICKNESSES).nullish(),
  mobility: remark.nullish(),
  risks: z.array(z.enum(RISKS)).max(100).nullish(),
  otherRisks: z.array(name).max(100).nullish(),
  codeStatus: z.enum(CODE_STATUSES).nullish(),
  codeStatusNote: shortText.nullish(),
};

export const ABOUT_LISTS = ['contacts', 'diagnoses', 'risks', 'otherRisks'];
