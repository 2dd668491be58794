import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import xorBy from 'lodash/xorBy.js';

import { authorizationFields } from '../../../domain/authorizations/schemas.js';
import { dayOf, FIRST_DAY } from '../../../domain/calendar/days.js';
import { earlierWaivers } from '../../../domain/clients/past-set-up.js';
import { valuesOf } from '../../../domain/records/revisions.js';
import { credentialLapses } from '../../../domain/team/credentials.js';
import { find, findAmong } from './stored.js';

const fact = (from, value) => ({ from: from ?? FIRST_DAY, text: JSON.stringify(value) });

const factText = ({ from, text }) => from + text;

// Set-up records are written often, an authorization with every visit, and seldom in a way that bears on billing. Each of
// these gives the facts that do, each with the first day on which it holds.
const FACTS = {
  authorizations: (one) => [fact(one.firstDay, valuesOf(one, [...Object.keys(authorizationFields), 'deleted']))],

  users: (user) => credentialLapses(user).map((lapse) => fact(lapse.from, lapse)),

  clients: (client) =>
    [...earlierWaivers(client), client].map((waiver, index, all) =>
      fact(all[index - 1]?.until, valuesOf(waiver, ['waiverType', 'waiverId'])),
    ),

  programs: ({ serviceRules, pastValues, serviceCodes }, dayAt) => [
    ...(serviceRules ?? []).map((rule) => fact(dayAt(rule.appliesAt), rule)),
    ...(pastValues ?? []).map(({ until }) => fact(dayAt(until), until)),
    fact(null, serviceCodes.length > 0),
  ],
};

/**
 * The set-up records whose facts are not those of the last check, as [{ entity, record, from, input }]. `from` is the first
 * day that the difference bears on, and `input` is the document for `billingInputs`.
 */
export async function findSetUpChanges(context, since) {
  const dayAt = (at) => (at ? dayOf(at, context.agency.timezone) : null);

  async function changesOf([entity, factsOf]) {
    const records = await find(context, entity, [['receivedAt', '>=', since]]);
    const idOf = ({ id }) => `${entity}_${id}`;
    const known = keyBy(await findAmong(context, 'billingInputs', ['id', records.map(idOf)]), 'id');

    return records.flatMap((record) => {
      const input = { id: idOf(record), facts: factsOf(record, dayAt) };
      const from = min(map(xorBy(input.facts, known[input.id]?.facts ?? [], factText), 'from'));

      return from ? { entity, from, input, record: pick(record, 'id', 'clientId') } : [];
    });
  }

  return (await Promise.all(Object.entries(FACTS).map(changesOf))).flat();
}
