import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { daysBetween, LAST_DAY } from '../calendar/days.js';
import { day, id, name } from '../records/fields.js';
import { foldName } from '../typing/fold-text.js';

const NOTICE_DAYS = 30;

export const MOST_CREDENTIALS = 200;

/**
 * An entry of a member's `credentials`. It is good through `expiresOn`, or for ever if that is null. A renewal is another
 * entry with the same name, so the list also says what she held on a past day.
 */
export const credentialSchema = z
  .strictObject({ id, name, issuedOn: day.nullable(), expiresOn: day.nullable() })
  .refine(({ issuedOn, expiresOn }) => !(issuedOn && expiresOn && expiresOn < issuedOn), { path: ['expiresOn'] });

const lastDayOf = ({ expiresOn }) => expiresOn ?? LAST_DAY;

/**
 * A member's credentials, soonest to expire first, each with its `daysLeft` and a `status`: 'expired', 'expiring' (within
 * 30 days), 'valid', or 'renewed' if a later one has its name.
 */
export function credentialsOf({ credentials = [] }, today) {
  const sorted = sortBy(credentials, lastDayOf);
  const lastDayByName = new Map(sorted.map((credential) => [foldName(credential.name), lastDayOf(credential)]));

  function statusOf(credential, daysLeft) {
    if (lastDayOf(credential) < lastDayByName.get(foldName(credential.name))) return 'renewed';
    if (daysLeft < 0) return 'expired';

    return daysLeft <= NOTICE_DAYS ? 'expiring' : 'valid';
  }

  return sorted.map((credential) => {
    const daysLeft = daysBetween(today, lastDayOf(credential));

    return { ...credential, daysLeft, status: statusOf(credential, daysLeft) };
  });
}

export const needsRenewal = ({ status }) => status === 'expired' || status === 'expiring';

/** The credentials that a member must renew. One who is not active has none. */
export const credentialsToRenew = (member, today) =>
  member.active ? credentialsOf(member, today).filter(needsRenewal) : [];
