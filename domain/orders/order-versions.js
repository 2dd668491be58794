import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';

import { dayOf } from '../calendar/days.js';
import { spacedShifts } from '../medications/dose-spacing.js';
import { withStepsKept } from './midnight-moves.js';
import { spansOf, stopAt } from './order-spans.js';
import { keyTimes } from './time-keys.js';

/**
 * The version in force at an instant. Before the order begins that is its first version. An imported draft gives null.
 */
export const versionAt = (order, at) => spansOf(order).find(({ until }) => at < until)?.version ?? null;

/** One of 'draft', 'upcoming', 'active', 'ended' and 'stopped'. */
export function orderState(order, at, timezone) {
  const version = versionAt(order, at);
  const day = dayOf(at, timezone);

  if (!version) return 'draft';
  if (version.stopped) return 'stopped';
  if (version.endDate && day > version.endDate) return 'ended';

  return at < version.effectiveFrom || day < version.startDate ? 'upcoming' : 'active';
}

/**
 * The order's versions with a new version added, which starts, changes or restarts the order. `order` is null for a new
 * order.
 */
export function withVersion(order, fields, effectiveFrom, timezone) {
  const versions = order?.versions ?? [];
  const earlier = spansOf({ versions }).flatMap(({ version, from }) => (from <= effectiveFrom ? [version] : []));
  const next = { ...(earlier.at(-1) ?? versions.at(-1)), ...fields, effectiveFrom, statedFrom: null, stopped: false };
  const keyed = { ...next, ...keyTimes(next, earlier, versions.length) };
  const spaced = earlier.length > 0 ? { ...keyed, dayShifts: spacedShifts(versions, keyed, timezone) } : keyed;

  return [...versions, withStepsKept(spaced, earlier, timezone)];
}

/** The order's versions with a stop added, or unchanged if the order is already stopped from then on. */
export function withStop(order, effectiveFrom) {
  const { versions } = order;
  const running = spansOf({ versions }).some(({ version, until }) => !version.stopped && until > effectiveFrom);

  return running ? [...versions, stopAt(versionAt({ versions }, effectiveFrom), effectiveFrom)] : versions;
}

const asWritten = ({ statedFrom, ...version }) => ({ ...version, effectiveFrom: statedFrom ?? version.effectiveFrom });

const cameLate = ({ statedFrom, effectiveFrom }) => (statedFrom ?? effectiveFrom) < effectiveFrom;

/** The order as its supervisor meant it, had no version reached the server late. */
export const asStated = (order) =>
  order.versions.some(cameLate)
    ? { ...order, versions: order.versions.map((version) => (cameLate(version) ? asWritten(version) : version)) }
    : order;

/** Whether the list of versions `after` keeps every version of `before` as its author wrote it. */
export function onlyAppends(before, after) {
  const written = (version) => version && omitBy(asWritten(version), isNil);

  return (before ?? []).every((version, index) => isEqual(written(version), written(after[index])));
}
