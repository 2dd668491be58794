// Checks that no resident's record names a housemate, and that each authorization's stored units equal a recount.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';

import { billingLines, unitsByDay } from '#domain/authorizations/billing-lines.js';
import { careGiven } from '#domain/groups/care.js';
import { clientVisits } from '#domain/groups/client-visits.js';

import { CLIENTS } from '../rig/world.js';

const OF_A_VISIT = ['visits', 'attendances', 'visitSummaries', 'signatures', 'waiverNotes'];

// A client's id is also in her name, and in the id and the label of her location.
function housemates({ server }, count) {
  const lists = {
    ...Object.fromEntries(OF_A_VISIT.map((entity) => [entity, server[entity]])),
    'client visits': clientVisits(server.visits, server.attendances),
  };

  count('checked: attendance', server.attendances.length);

  return Object.entries(lists).flatMap(([name, records]) =>
    records.flatMap((record) =>
      Object.keys(CLIENTS)
        .filter((other) => other !== record.clientId && JSON.stringify(record).includes(other))
        .map((other) => `NAMES A HOUSEMATE: ${other} in ${name}/${record.id}`),
    ),
  );
}

function usedUnits({ server, timezone }, count) {
  const authorizations = server.authorizations.filter(({ deleted }) => !deleted);
  const lines = billingLines(careGiven(server, { timezone }), {
    programs: keyBy(server.programs, 'id'),
    authorizations,
  });

  return authorizations.flatMap((authorization) => {
    const { id, usedByDay = {} } = authorization;
    const recount = unitsByDay(lines, authorization);

    if (Object.values(recount).some(Boolean)) count('checked: used units');

    return isEqual(usedByDay, recount) ? [] : [`UNITS DIFFER: ${id} ${JSON.stringify({ usedByDay, recount })}`];
  });
}

export const checkBilling = ({ count }, facts) => [housemates, usedUnits].flatMap((check) => check(facts, count));
