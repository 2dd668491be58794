import intersection from 'lodash/intersection.js';

import { dayOf, LAST_DAY } from '../calendar/days.js';
import { foldName } from '../typing/fold-text.js';
import { drugLabel } from './drug-label.js';
import { drugOf, ingredientNames, versionsAhead } from './order-drugs.js';

// A cream or eye drops do not add to the tablets that have the same ingredient.
const LOCAL_ROUTES = {
  skin: /topic|\bskin|\bpiel/,
  eye: /ophth|oftalm|\beyes?\b|\bojos?\b/,
  ear: /\botic|\bears?\b|\boido/,
};

const siteOf = ({ route }) =>
  Object.keys(LOCAL_ROUTES).find((site) => LOCAL_ROUTES[site].test(foldName(route ?? ''))) ?? 'body';

const ingredientsIn = (order, version) =>
  ingredientNames(drugOf(order, version)).map((name) => `${name} on ${siteOf(version)}`);

// Two orders that have one of these keys in common are for the same drug.
const keysOf = (order) => [
  ...[order.id, ...(order.linkedOrderIds ?? [])].map((orderId) => `order ${orderId}`),
  ...order.versions.flatMap((version) => [
    `name ${foldName(version.drugName)}`,
    // An imported order has its strength in its name.
    `label ${foldName(drugLabel(version)).replaceAll(' ', '')}`,
    ...(version.rxcui ? [`rxcui ${version.rxcui}`] : []),
    ...(drugOf(order, version)?.known ? [`made of ${ingredientsIn(order, version)}`] : []),
  ]),
];

const allIngredientsIn = (order) => order.versions.flatMap((version) => ingredientsIn(order, version));

/**
 * `order` first, then the client's other orders whose doses count with its own. Those are the orders that share an
 * ingredient with it, and the orders joined to it, even through others, by ingredients, name, RxNorm code or a
 * supervisor's link. The server reads only some of a client's orders, so those listed in `order.sameDrug` count too.
 */
export function ordersOfDrug(order, orders) {
  const found = new Map([[order.id, order]]);
  const others = orders.filter(
    ({ id, clientId, versions }) => id !== order.id && clientId === order.clientId && versions.length > 0,
  );
  const keys = new Map([order, ...others].map((one) => [one, keysOf(one)]));
  const ingredients = allIngredientsIn(order);

  found.forEach((member) => {
    for (const other of others)
      if (intersection(keys.get(member), keys.get(other)).length > 0) found.set(other.id, other);
  });

  for (const other of others) {
    const isListed = order.sameDrug?.some(({ id }) => id === other.id);

    if (isListed || intersection(ingredients, allIngredientsIn(other)).length > 0) found.set(other.id, other);
  }

  return [...found.values()];
}

/** The client's other orders for the drug that will run on one of the days of `version`, each as { order, version }. */
export function overlappingOrders(order, version, { orders, now, timezone }) {
  const today = dayOf(now, timezone);
  const lastDayOf = ({ endDate }) => endDate ?? LAST_DAY;
  const overlaps = (otherVersion) =>
    [today, otherVersion.startDate].every((day) => day <= lastDayOf(version)) &&
    version.startDate <= lastDayOf(otherVersion);

  return ordersOfDrug(order, orders)
    .slice(1)
    .map((other) => ({ order: other, version: versionsAhead(other, now, today).find(overlaps) }))
    .filter((other) => other.version);
}

/**
 * The ingredients of what an order or a draft can still give, and its name without the strength. Two that have one of these
 * in common may be one prescription. This is looser than `ordersOfDrug`, since a draft has no route or separate strength.
 */
export const likenessKeys = (order, now, today) =>
  versionsAhead(order, now, today).flatMap((named) => [
    foldName(named.drugName).replace(/ \d.*/, ''),
    ...ingredientNames(drugOf(order, named)),
  ]);

/** One of a client's `orders` that is set up, can still be given and may be the same prescription as her imported `draft`. */
export function orderLikeDraft(draft, orders, now, today) {
  const keys = likenessKeys(draft, now, today);

  return orders.find(
    (other) => other.versions.length > 0 && intersection(keys, likenessKeys(other, now, today)).length > 0,
  );
}
