import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { checkOrder } from '../../../../domain/drugs/dictionary/index.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { drugsNamedIn } from '../../../../domain/drugs/order-drugs.js';
import { likenessKeys } from '../../../../domain/drugs/same-drug.js';
import { problemAt } from '../problems.js';
import { indexBy } from './index-by.js';

const draftOf = (source) => ({ versions: [], source });

/**
 * Gives a function that warns where the files have a person's drug under another order than hers, such as one entered by hand.
 * An import never joins the two, as only a supervisor can tell one prescription twice from two prescriptions.
 */
export function orderWarner({ orders, now, today }) {
  const storedOf = indexBy(orders, ({ clientId }) => [clientId]);
  const lookUp = memoize((named) => checkOrder(draftOf(named), [], now).drugs[0], JSON.stringify);
  const keysOf = (order) =>
    likenessKeys({ ...order, drugs: drugsNamedIn(order).map((one) => lookUp(one)) }, now, today);

  // Most clients need no search, so their drugs are looked up only at the first one.
  function finderAmong(others) {
    let withKey;

    return (source) => {
      if (others.length === 0) return undefined;
      withKey ??= indexBy(others, keysOf);

      return keysOf(draftOf(source))
        .map((key) => withKey(key)[0])
        .find(Boolean);
    };
  }

  // `entries` are her new orders and the stops that reach no order in use, and `activeSources` all that the files have as active.
  return (person, { entries, activeSources }) => {
    const {
      list = [],
      fhir = [],
      stopped = [],
    } = groupBy(entries, ({ source }) => (source.status === 'active' ? (source.origin ?? 'fhir') : 'stopped'));
    const storedLike = finderAmong(storedOf(person.id));
    const fhirDraftLike = finderAmong(fhir.map(({ source }) => draftOf(source)));
    const activeLike = finderAmong(activeSources.map(draftOf));

    function warning({ at }, lost, code, value, other) {
      const name = fullName(person.stored ?? person.fields);
      const order = other && drugLabel(other.versions.at(-1) ?? other.source);

      return other ? problemAt(at, lost, { code, values: { name, value, order } }) : [];
    }

    const doubled = (entry, other) => warning(entry, 'nothing', 'alreadyOrdered', entry.source.drugName, other);

    return [
      ...fhir.flatMap((entry) => doubled(entry, storedLike(entry.source))),
      ...list.flatMap((entry) => doubled(entry, storedLike(entry.source) ?? fhirDraftLike(entry.source))),
      ...stopped.flatMap(({ drugName, ...entry }) => {
        const other = drugName && storedLike({ drugName });

        return other && !activeLike({ drugName }) ? warning(entry, 'record', 'stillOrdered', drugName, other) : [];
      }),
    ];
  };
}
