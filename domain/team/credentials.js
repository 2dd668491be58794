import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { addDays, daysBetween, FIRST_DAY, LAST_DAY } from '../calendar/days.js';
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
 * A member's credentials, soonest to expire first. Each has a `status`: 'renewed' if a later one has its name, 'valid',
 * 'expiring' (within 30 days) or 'expired'. The last two come with `daysLeft`.
 */
export function credentialsOf({ credentials = [] }, today) {
  const sorted = sortBy(credentials, lastDayOf);
  const names = sorted.map((credential) => foldName(credential.name));
  const lastDayByName = new Map(sorted.map((credential, index) => [names[index], lastDayOf(credential)]));
  const lastNoticeDay = addDays(today, NOTICE_DAYS);

  return sorted.map((credential, index) => {
    const lastDay = lastDayOf(credential);

    if (lastDay < lastDayByName.get(names[index])) return { ...credential, status: 'renewed' };
    if (lastDay > lastNoticeDay) return { ...credential, status: 'valid' };

    return { ...credential, status: lastDay < today ? 'expired' : 'expiring', daysLeft: daysBetween(today, lastDay) };
  });
}

export const needsRenewal = ({ status }) => status === 'expired' || status === 'expiring';

/** The credentials that a member must renew. One who is not active has none. */
export const credentialsToRenew = (member, today) =>
  member.active ? credentialsOf(member, today).filter(needsRenewal) : [];

/**
 * The stretches in which a member lacked a credential that she once held, as [{ name, from, to }]. A renewal counts from its
 * `issuedOn`, and without one from the day on which the earlier credential expired.
 */
export const credentialLapses = ({ credentials }) =>
  Object.values(groupBy(credentials, (credential) => foldName(credential.name))).flatMap((alike) =>
    alike.flatMap((credential) => {
      const later = alike.filter((other) => lastDayOf(other) > lastDayOf(credential));
      const renewedOn = min(later.map(({ issuedOn }) => issuedOn ?? FIRST_DAY));
      const from = credential.expiresOn && addDays(credential.expiresOn, 1);

      if (!from || renewedOn <= from) return [];

      return { name: credential.name, from, to: renewedOn ? addDays(renewedOn, -1) : LAST_DAY };
    }),
  );
