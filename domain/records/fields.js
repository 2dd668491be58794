import { z } from 'zod';

import { limits } from './limits.js';

const REQUIRED = 'validation:required';
const INVALID = 'validation:invalid';
const OUT_OF_RANGE = 'validation:outOfRange';
const YEAR_2200 = Date.UTC(2200, 0);

export const id = z.string(REQUIRED).regex(/^[A-Za-z0-9][\w-]{0,99}$/, REQUIRED);
export const instant = z.int(INVALID).min(0, INVALID).max(YEAR_2200, INVALID);
export const day = z.iso.date(INVALID);
export const clockTime = z.string(INVALID).regex(/^([01]\d|2[0-3]):[0-5]\d$/, INVALID);
export const shortText = z.string(REQUIRED).trim().max(limits.shortText, 'validation:tooLong');
export const longText = z.string(REQUIRED).trim().max(limits.longText, 'validation:tooLong');
export const name = shortText.min(1, REQUIRED);
export const paragraph = longText.min(1, REQUIRED);
export const amount = z.number(REQUIRED).positive('validation:positive');
export const between = (low, high) => z.number(INVALID).min(low, OUT_OF_RANGE).max(high, OUT_OF_RANGE);
export const wholeBetween = (low, high) => between(low, high).int('validation:wholeNumber');
export const latitude = between(-90, 90);
export const longitude = between(-180, 180);

// Seven to 15 digits and perhaps an extension, kept as written. A number pasted from a contact card comes with invisible
// direction marks and typographic hyphens and spaces.
export const phoneNumber = shortText
  .overwrite((text) =>
    text
      .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\s+/g, ' ')
      .trim(),
  )
  .regex(/^\(?\+?(?:[ ()./-]*\d){7,15}(?:,? ?(?:ext(?:ension|\.)?|x|#) ?\d{1,6})?$/i, 'validation:phone');

// Every record that a phone writes says who made it and when.
export const record = (shape) =>
  z.object({
    id,
    agencyId: id,
    userId: id,
    authorName: name,
    createdAt: instant,
    updatedAt: instant,
    deleted: z.boolean(),
    ...shape,
  });

// A care record also names its client and the day under which it is filed.
export const careRecord = (shape) => record({ clientId: id, day, ...shape });
