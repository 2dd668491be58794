import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import { sameValue, valuesOf } from '#domain/records/revisions.js';

/**
 * What was typed into a form and not saved. A draft from storage format 1 has only `typed`.
 *
 * @typedef {object} Draft
 * @property {object} typed The fields that its author changed, and those that the form always keeps.
 * @property {object} [madeOn] The form's values before its author changed them.
 * @property {{ name: string, params?: object }} [screen] The route that opens the form.
 * @property {number} [keptAt] When its author last typed.
 */

/**
 * The draft of a form that began with the values `blank` and now has `values`, or null if nothing was changed.
 * `setAside` is the part of a restored draft that the form is not showing, which must not be lost by typing elsewhere.
 */
export function draftOf(blank, values, { alwaysKept = [], setAside = { typed: {} } } = {}) {
  const changed = pickBy(values, (value, name) => !isEqual(value, blank[name]));
  const unseen = omit(setAside.typed, Object.keys(changed));
  const names = Object.keys(unseen);

  if (isEmpty(changed) && isEmpty(unseen)) return null;

  return {
    typed: { ...pick(values, alwaysKept), ...unseen, ...changed },
    madeOn: { ...omit(valuesOf(blank, Object.keys(values)), names), ...pick(setAside.madeOn, names) },
  };
}

/**
 * Fits an editor's draft to `current`, the form's values for the record as it is now. A field that both the draft and the
 * record have changed is left out of `typed` and `setAside` for its author to choose, unless `merge` combines the two.
 * A field whose earlier value the draft does not know counts as changed by both.
 */
export function rebaseDraft({ typed, madeOn = {} }, current, { alwaysKept = [], merge } = {}) {
  const merged = merge?.({ typed, madeOn, current }) ?? {};
  const isCrossed = (value, name) =>
    !sameValue(value, current[name]) && !(name in madeOn && sameValue(madeOn[name], current[name]));
  const crossed = pickBy(omit(typed, [...alwaysKept, ...Object.keys(merged)]), isCrossed);

  return {
    typed: { ...omit(typed, Object.keys(crossed)), ...merged },
    setAside: { typed: crossed, madeOn: pick(madeOn, Object.keys(crossed)) },
  };
}
