import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';

import { spansOf } from '../orders/order-spans.js';

/**
 * What the dictionary said of one drug that an order names. The server keeps these in the order's `drugs`, so that nothing in
 * this file needs the dictionary.
 *
 * @typedef {object} OrderDrug
 * @property {string} drugName
 * @property {string | null} strength
 * @property {string | null} rxcui
 * @property {boolean} known False reads "not checked": `ingredients` then lists only what could be made out.
 * @property {{ name: string, mg?: number, perMl?: boolean }[]} ingredients `mg` is in one piece, or in one millilitre.
 * @property {{ allergy: string, since: number }[]} allergies The client's allergies that it matches.
 */

const namedIn = ({ drugName, strength, rxcui }) => ({ drugName, strength: strength || null, rxcui: rxcui || null });

/** Each different drug in an order's versions, or the one in an imported draft, as { drugName, strength, rxcui }. */
export const drugsNamedIn = ({ versions, source }) =>
  uniqWith((versions.length > 0 ? versions : [source]).map(namedIn), isEqual);

/** @returns {OrderDrug | undefined} */
export const drugOf = (order, { drugName, strength, rxcui }) =>
  order.drugs?.find(
    (drug) => drug.drugName === drugName && drug.strength === (strength || null) && drug.rxcui === (rxcui || null),
  );

export const ingredientNames = (drug) => drug?.ingredients.map(({ name }) => name) ?? [];

/** Whether the order's `drugs` are up to date. They are not while the order, or a change of allergies, is unsent. */
export const isChecked = (order, allergies) =>
  isEqual(order.allergiesChecked, allergies ?? []) && drugsNamedIn(order).every((named) => drugOf(order, named));

// The supervisors' reasons for ordering a drug despite an allergy. Reasons are only ever added: the drug may be given
// from the time of the first, and screens show the last.
const reasonsFor = (order, { drugName }, allergy) =>
  order.allergyReasons?.filter((given) => given.drugName === drugName && given.allergy === allergy) ?? [];

/** The supervisors' reasons that cover the allergies which a version's drug matches: [{ allergy, reason, authorName, at }]. */
export const allergyReasonsOf = (order, version) =>
  (drugOf(order, version)?.allergies ?? []).flatMap(({ allergy }) => reasonsFor(order, version, allergy).slice(-1));

/**
 * The allergies that a version's drug matches and that no supervisor's reason covers, as of the instant `at`, or of
 * now.
 */
export const unexplainedAllergies = (order, version, at = Infinity) =>
  (drugOf(order, version)?.allergies ?? [])
    .filter(({ allergy, since }) => since <= at && !reasonsFor(order, version, allergy).some((given) => given.at <= at))
    .map(({ allergy }) => allergy);

/** The versions that can still be given on or after `today`, or an imported draft's source while it is active. */
export function versionsAhead(order, now, today) {
  const { versions, source, archived } = order;

  if (versions.length === 0) return archived || (source.status ?? 'active') !== 'active' ? [] : [source];

  return spansOf(order).flatMap(({ version, until }) =>
    until > now && !version.stopped && !(version.endDate && version.endDate < today) ? [version] : [],
  );
}
