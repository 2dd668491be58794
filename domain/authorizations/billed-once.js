// Two workers can care for one client at the same time, as at a change of shift. Each minute of one service is billed once, with
// the care that began first.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { MINUTE } from '../calendar/days.js';
import { segmentsLength } from '../groups/care.js';
import { presentSpan } from '../groups/client-visits.js';
import { staysWithin, WHOLE_VISIT } from '../groups/stays.js';
import { without } from '../pay/spans.js';
import { visitSpan } from '../visits/visit-span.js';

/** Care by when it began. `startAt` goes before `segments`, which may have lost their beginning or, in an open visit, be none. */
export const inTimeOrder = (care) => sortBy(care, ({ segments, startAt }) => startAt ?? segments[0]?.from, 'visitId');

// Care with no service code could be for any service, so it is compared with no other.
const sameServiceKey = ({ clientId, serviceCode, visitId }) => [clientId, serviceCode ?? visitId].join('|');

// The parts of `segments` that are also in earlier care. Less than a minute is only the seconds of two punches.
const timeAlsoIn = (segments, earlier) =>
  earlier.flatMap((other) => {
    const shared = segments.flatMap(({ from, to }) => staysWithin(other.segments, { start: from, end: to }));

    return segmentsLength(shared) < MINUTE ? [] : shared;
  });

const asSpan = ({ from, to }) => ({ start: from, end: to });

/** What is left of these segments outside some stretches, each `{ from, to }`. */
export function withoutStretches(segments, stretches) {
  if (!stretches?.length) return segments;

  return segments.flatMap((segment) =>
    without([asSpan(segment)], stretches.map(asSpan)).map(({ start, end }) => ({ ...segment, from: start, to: end })),
  );
}

function billedInTurn(ofOneService) {
  let running = [];

  return inTimeOrder(ofOneService).map((one) => {
    const startAt = one.segments[0].from;
    const earlier = running.filter(({ segments }) => segments.at(-1).to > startAt);

    running = [...earlier, one];

    return { ...one, startAt, segments: withoutStretches(one.segments, timeAlsoIn(one.segments, earlier)) };
  });
}

/**
 * This care without the time that earlier care bills. Each gains the `startAt` at which it really began, and care with nothing to
 * bill is left out.
 *
 * @param {import('../groups/care.js').Care[]} care
 */
export function billedOnce(care) {
  const hasTime = ({ segments }) => segmentsLength(segments) > 0;

  return Object.values(groupBy(care.filter(hasTime), sameServiceKey))
    .flatMap(billedInTurn)
    .filter(hasTime);
}

/** The stretches of a ClientVisit, which may still be open, that earlier `care` bills. The server keeps them as `billedElsewhere`. */
export function timeBilledElsewhere(visit, care) {
  const { start, end } = visitSpan(visit);
  const segments = staysWithin(visit.stays ?? WHOLE_VISIT, { start, end: end ?? Infinity });
  const own = { ...visit, visitId: visit.id, segments, startAt: presentSpan(visit).start };
  const others = care.filter((one) => one.visitId !== visit.id && sameServiceKey(one) === sameServiceKey(own));
  const inOrder = inTimeOrder([own, ...others]);

  return timeAlsoIn(segments, inOrder.slice(0, inOrder.indexOf(own)));
}
