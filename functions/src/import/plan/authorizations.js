import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import omit from 'lodash/omit.js';

import { allModifiersOf, partsOfCode } from '../../../../domain/authorizations/authorizations.js';
import { daysBetween } from '../../../../domain/calendar/days.js';
import { changedFields } from '../../../../domain/records/revisions.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { ImportProblem } from '../problems.js';
import { stableId } from '../stable-id.js';
import { describedClientFinder } from './described-client.js';
import { indexBy } from './index-by.js';

// One number can cover several services, and can be used again for a later period. Excel drops its leading zeros.
const keyOf = (one) =>
  JSON.stringify([
    one.clientId,
    foldName(one.authorizationNo).replace(/^0+/, ''),
    foldName(partsOfCode(one.serviceCode).serviceCode),
    allModifiersOf(one).toSorted(),
  ]);

const dayCount = ({ firstDay, lastDay }) => daysBetween(firstDay, lastDay) + 1;

// A renewal can keep the number and begin a few days before the old period ends. An amendment shares most of the shorter one's days.
function isSamePeriod(...both) {
  const shared = { firstDay: max(map(both, 'firstDay')), lastDay: min(map(both, 'lastDay')) };

  return dayCount(shared) > min(both.map(dayCount)) / 2;
}

/**
 * Matches listed authorizations to the stored ones. A row with a stored one's number, code and modifiers amends it if it is
 * for the same period, and is otherwise new. `takeAuthorization` adds the row's step to its person's `authorizationSteps`.
 */
export function matchAuthorizations({ stored, clients, personOf, whyLeftOut, leaveOut }) {
  const storedWithKey = indexBy(stored, (authorization) => [keyOf(authorization)]);
  const rowsOfAuthorization = new Map();
  let recordNoOf;

  function takeAuthorization({ at, described, fields: listed }) {
    recordNoOf ??= describedClientFinder(clients);

    const person = personOf({ recordNo: recordNoOf(described) });
    const fields = { ...listed, clientId: person.id };
    const key = keyOf(fields);
    const matches = storedWithKey(key).filter((one) => isSamePeriod(one, fields));
    const before = matches.find(({ deleted }) => !deleted);
    const id = before?.id ?? stableId('authorization', key, fields.firstDay, fields.lastDay);
    const steps = (person.authorizationSteps ??= []);
    const earlier = steps.find(
      (step) => step.id === id || (keyOf(step.fields) === key && isSamePeriod(step.fields, fields)),
    );
    const [differing] = earlier ? changedFields(earlier.fields, omit(fields, 'modifiers')) : [];

    if (whyLeftOut(person)) return leaveOut('theirAuthorizations');
    if (!before && matches.length > 0)
      throw new ImportProblem('authorizationRemoved', { value: fields.authorizationNo });
    if (differing)
      throw new ImportProblem('repeatedAuthorization', { value: fields.authorizationNo, field: differing });
    if (!earlier) steps.push({ entity: 'authorizations', id, fields });
    rowsOfAuthorization.set(id, [...(rowsOfAuthorization.get(id) ?? []), at]);
  }

  return { takeAuthorization, rowsOfAuthorization };
}
