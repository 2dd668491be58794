import omit from 'lodash/omit.js';

import { instantOf } from '../calendar/days.js';
import { holdPeriods } from '../orders/holds.js';
import { spansOf } from '../orders/order-spans.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { stepSpans } from '../orders/ordered-amounts.js';
import { sameValue } from '../records/revisions.js';

// The hand-over's news of how a client is to be cared for: allergies, orders, holds and goals. See handover.js.

const KEPT_ALLERGY_CHANGES = 10;

const without = (list, others) => (list ?? []).filter((entry) => !others?.includes(entry));

export const addedAllergies = (before, after) => without(after.allergies, before?.allergies);

/** The server keeps a client's latest changes of allergies on her record, as `allergyChanges: [{ at, added, removed }]`. */
export function allergyChangesAfter(before, client, now) {
  const change = {
    at: now,
    added: addedAllergies(before, client),
    removed: without(before?.allergies, client.allergies),
  };

  return before && change.added.length + change.removed.length > 0
    ? { allergyChanges: [...(before.allergyChanges ?? []), change].slice(-KEPT_ALLERGY_CHANGES) }
    : {};
}

export function allergyNews(client, { since }) {
  const latest = new Map();

  for (const { at, added, removed } of client?.allergyChanges ?? []) {
    for (const name of removed) latest.set(name, { kind: 'allergyRemoved', at });
    for (const name of added) latest.set(name, { kind: 'allergyAdded', at });
  }

  return [...latest]
    .filter(([, { at }]) => at > since)
    .map(([name, { kind, at }]) => ({ kind, at, name, key: `${name}@${at}`, record: client }));
}

const whatIsOrdered = (version) => omit(version, 'effectiveFrom', 'statedFrom');

function orderKind(order, version, { since, now, timezone }) {
  const [earlier, state] = [since, now].map((at) => orderState(order, at, timezone));
  const [first] = order.versions;
  // When the order began to show on the round. `effectiveFrom` alone does not say, because a first version may be dated
  // back to the morning. Nor does `firstReceivedAt`, because an imported draft is completed long after it arrived.
  const addedAt = Math.max(
    order.firstReceivedAt ?? 0,
    order.versions.length > 1 ? first.effectiveFrom : order.updatedAt,
  );
  const changed = version !== first && version.effectiveFrom > since;

  if (state === 'stopped') return changed && 'orderStopped';
  if (state === 'ended') return earlier !== 'ended' && 'orderEnded';
  if (addedAt > since || (earlier === 'upcoming' && state === 'active')) return 'orderAdded';

  return changed && 'orderChanged';
}

// When a running taper last moved on to another step, if it has since the worker's last visit.
const steppedAt = (version, { since, now, timezone }) =>
  (version.steps && !version.stopped ? stepSpans(version) : [])
    .filter(({ step }) => step > 1)
    .map(({ from }) => instantOf(from, '00:00', timezone))
    .findLast((at) => at > Math.max(since, version.effectiveFrom) && at <= now);

/** The news of an order, if there is any: one item with the `version` in force now and the `upcoming` versions. */
export function orderNews(order, when) {
  const version = versionAt(order, when.now);

  if (!version) return [];

  // Putting off a planned change leaves an upcoming version that equals the version before it. Such a copy is not news.
  const upcoming = spansOf(order).flatMap(({ version: next, from }, index, spans) =>
    index > 0 && from > when.now && !sameValue(whatIsOrdered(next), whatIsOrdered(spans[index - 1].version))
      ? [next]
      : [],
  );
  const stepAt = steppedAt(version, when);
  const kind =
    orderKind(order, version, when) || (stepAt && 'orderChanged') || (upcoming.length > 0 && 'orderChanging');
  const at = stepAt ?? version.effectiveFrom;
  const starts = [at, ...upcoming.map(({ effectiveFrom }) => effectiveFrom)];
  const key = [order.id, order.versions.length, orderState(order, when.now, when.timezone), ...starts].join('@');

  return kind ? [{ kind, key, at, record: order, version, upcoming }] : [];
}

const HOLD_KINDS = {
  hold: { active: 'hold', ended: 'holdEnded', voided: 'holdVoided' },
  away: { active: 'away', ended: 'awayEnded', voided: 'awayVoided' },
};

/**
 * One news item for each hold or absence that someone else made, ended or voided, or whose planned start or end has
 * come.
 */
export function holdNews({ holds, orders }, { since, now, userId }, isNews) {
  const untils = new Map(holdPeriods(holds).map(({ id, until }) => [id, until]));

  return holds.flatMap((hold) => {
    const until = untils.get(hold.id);
    const endings = holds.filter(({ endsHoldId }) => endsHoldId === hold.id);
    const parts = [hold, ...endings];
    // A start or an end is not news to the worker who recorded it as it happened.
    const cameDue = (at) =>
      at > since &&
      at <= now &&
      !parts.some((part) => part.userId === userId && part.startAt === at && at <= part.createdAt);

    if (hold.kind === 'end' || !(until || hold.voided)) return [];
    if (!parts.some(isNews) && (hold.voided || ![hold.startAt, until].some(cameDue))) return [];

    const ended = until <= now;
    // A hold that was ended before it began covered no dose, so it is shown as voided.
    const isVoid = hold.voided || until < hold.startAt;
    const order = orders.find(({ id }) => id === hold.orderId);

    return {
      kind: (HOLD_KINDS[hold.kind] ?? HOLD_KINDS.hold)[(isVoid && 'voided') || (ended ? 'ended' : 'active')],
      key: [hold.id, until, ended, hold.startAt <= now].join('@'),
      at: ended ? until : hold.startAt,
      record: hold,
      until: isVoid ? undefined : until,
      version: order && versionAt(order, now),
    };
  });
}

export const goalNews = (goals, { since }) =>
  goals
    .filter(({ receivedAt }) => receivedAt > since)
    .map((goal) => ({
      kind: goal.active ? (goal.firstReceivedAt > since ? 'goalAdded' : 'goalChanged') : 'goalEnded',
      key: `${goal.id}@${goal.rev}`,
      at: goal.updatedAt,
      name: goal.title,
      record: goal,
    }));
