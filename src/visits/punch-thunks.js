import { dayOf } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { shiftLink } from '#domain/shifts/my-week.js';
import { LATEST_FIX } from '#domain/visits/gps-fix.js';
import { earlierTry, withFailure, withSuccess } from '#domain/visits/missed-punches.js';
import { hasPunchOutside, punchFields } from '#domain/visits/punches.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { dropDraft, keepDraft, selectDraft } from '#src/store/drafts.js';
import { readRecords } from '#src/store/queries.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectAccount } from '#src/store/storage-slice.js';

import { allowsFix, waitForFix } from './gps-wait.js';

// From the tap until it is saved, a punch is a draft, { side, at, visitId, service, visit, fix, failure }, so that it
// outlives a lock or a restart. A clock-out's `visit` is the copy that was on screen at the tap. Each thunk here resolves
// with the saved visit, or with null if nothing was saved.
const DRAFT = 'punch';

// The key of the draft that stores the list of MissedPunch (domain/visits/missed-punches.js).
const MISSED = 'missedPunches';

// The one punch that each workspace may have under way.
const attempts = new WeakMap();

// A clock-in this soon after a clock-out is ignored. A clock-out can finish in an instant, and the second half of a
// double tap then lands on "Clock in".
const DOUBLE_TAP_MS = 500;
const clockOutTaps = new WeakMap();

export const selectPunch = (state) => selectDraft(state, DRAFT) ?? null;

const NONE = [];

export const selectMissedPunches = (state) => selectDraft(state, MISSED) ?? NONE;

const updateMissed = (change) => (dispatch, getState) => {
  const before = selectMissedPunches(getState());
  const after = change(before);

  return after === before ? null : dispatch(keepDraft(MISSED, after.length > 0 ? after : null));
};

const keepFailure = (punch, failure) => (dispatch) =>
  Promise.all([
    dispatch(keepDraft(DRAFT, { ...punch, failure })),
    dispatch(updateMissed((missed) => withFailure(missed, punch))),
  ]);

const ownVisits = (query) => (dispatch, getState) =>
  dispatch(readRecords('visits', { ...query, userId: selectAccount(getState()).user.id }));

const refuseSecondVisit = () => async (dispatch) => {
  if ((await dispatch(ownVisits({ current: true }))).length === 0) return;

  throw Object.assign(new Error('A visit is already open'), { messageKey: 'clock:alreadyOpen' });
};

const onePunchAtATime = (work) => async (dispatch, getState, extra) => {
  if (attempts.has(extra)) return null;

  const attempt = {};

  attempts.set(extra, attempt);
  try {
    attempt.result = dispatch(work);

    return await attempt.result;
  } finally {
    attempts.delete(extra);
  }
};

// If a supervisor ended or removed the visit after the worker's tap, the clock-out edits the copy from the time of the
// tap. The server then sees two edits that crossed, and puts the clock-out in Review.
const visitToEnd =
  ({ at, visitId, visit: tapped }) =>
  async (dispatch) => {
    const query = tapped ? { from: tapped.day, to: tapped.day, withRemoved: true } : { current: true };
    const visit = (await dispatch(ownVisits(query))).find(({ id }) => id === visitId);

    if (visit && isClockedIn(visit) && !visit.deleted) return visit;

    return visit?.outAt === at ? null : tapped;
  };

const writePunch = (punch) => async (dispatch, getState) => {
  const { side, at, visitId, service, fix } = punch;
  const day = dayOf(at, selectAccount(getState()).agency.timezone);
  const locations = await dispatch(readRecords('locations'));
  const visit =
    side === 'out'
      ? await dispatch(visitToEnd(punch))
      : (await dispatch(ownVisits({ from: day, to: day }))).find(({ id }) => id === visitId);
  const place = visit?.place ?? locations.find(({ id }) => id === (visit ?? service)?.locationId);
  const made = punchFields(side, at, fix);
  const fields = { ...made, outsideRadius: hasPunchOutside({ ...visit, ...made }, place) };

  if (side === 'out') return visit ? dispatch(editRecord('visits', visit, { ...fields, status: 'closed' })) : null;
  if (visit) return visit;
  await dispatch(refuseSecondVisit());

  return dispatch(createRecord('visits', { ...service, ...fields, id: visitId, day, status: 'open' }));
};

const savePunch = (punch) => async (dispatch) => {
  try {
    const visit = await dispatch(writePunch(punch));

    if (visit) await dispatch(updateMissed((missed) => withSuccess(missed, punch, visit)));
    await dispatch(dropDraft(DRAFT));

    return visit;
  } catch (error) {
    await dispatch(error.messageKey ? dropDraft(DRAFT) : keepFailure(punch, 'notSaved'));
    throw error;
  }
};

const isTooLateForFix = (punch, clock) => Math.abs(clock.now() - punch.at) > LATEST_FIX;

const locate = (punch) => async (dispatch, getState, extra) => {
  const { services } = extra;
  const attempt = attempts.get(extra);

  if (punch.fix) return { fix: punch.fix };
  if (isTooLateForFix(punch, services.clock)) return { failure: 'noFix' };

  const permission = await services.location.requestPermission();

  if (!allowsFix(permission) || attempt.cancelled) return { failure: permission };

  const onBetter = (fix) => attempt.cancelled || dispatch(keepDraft(DRAFT, { ...punch, fix }));

  attempt.wait = waitForFix(services, { permission, tappedAt: punch.at, onBetter });

  return attempt.wait.ended;
};

const completePunch = (punch) => async (dispatch, getState, extra) => {
  dispatch(keepDraft(DRAFT, punch));

  const { fix, failure } = await dispatch(locate(punch)).catch((error) => {
    extra.services.crashReports.capture(error, 'location');

    return { failure: 'noFix' };
  });

  if (attempts.get(extra).cancelled) return null;
  if (fix || (failure === 'noFix' && selectAccount(getState()).user.noGpsAllowed))
    return dispatch(savePunch({ ...punch, fix }));
  await dispatch(keepFailure(punch, failure));

  return null;
};

/** `shift` is her next one, if any. The visit names it only if the clock-in is at its place and near its time. */
export const clockIn = (choice, client, shift) =>
  onePunchAtATime(async (dispatch, getState, extra) => {
    const { cipher, clock } = extra.services;
    const service = { ...choice, ...shiftLink(shift, choice, clock.now()), clientName: fullName(client) };
    const punch = { side: 'in', at: clock.now(), visitId: cipher.randomId(), service };

    if (Math.abs(punch.at - clockOutTaps.get(extra)) < DOUBLE_TAP_MS) return null;
    await dispatch(refuseSecondVisit());

    return dispatch(completePunch(punch));
  });

export const clockOut = (visit) =>
  onePunchAtATime((dispatch, getState, extra) => {
    const at = extra.services.clock.now();

    clockOutTaps.set(extra, at);

    return dispatch(completePunch({ side: 'out', at, visitId: visit.id, visit }));
  });

// Finishes a punch that was under way when the app was closed.
export const resumePunch = () =>
  onePunchAtATime((dispatch, getState) => {
    const punch = selectPunch(getState());

    return punch && !punch.failure ? dispatch(completePunch(punch)) : null;
  });

/**
 * `resumePunch` for a background run. No position can be had then, so a punch is left alone if it could still get one
 * when the worker opens the app.
 */
export const resumePunchOffScreen = () => async (dispatch, getState, extra) => {
  const punch = selectPunch(getState());
  const attempt = attempts.get(extra);
  const isTooLate = punch && isTooLateForFix(punch, extra.services.clock);

  if (!isTooLate || !attempt?.wait) return isTooLate || punch?.fix ? dispatch(resumePunch()) : null;

  // The wait's timer stood still while the app was suspended or the phone slept.
  attempt.wait.stop();

  return attempt.result;
};

// Saves a failed punch as it stands, with the time of its tap.
export const saveFailedPunch = () =>
  onePunchAtATime((dispatch, getState) => {
    const punch = selectPunch(getState());

    return punch && (punch.fix || selectAccount(getState()).user.noGpsAllowed) ? dispatch(savePunch(punch)) : null;
  });

export const abandonPunch = () => (dispatch, getState, extra) => {
  const attempt = attempts.get(extra) ?? {};

  attempt.cancelled = true;
  attempt.wait?.stop();

  return dispatch(dropDraft(DRAFT));
};

/**
 * Forgets the punch that failed at the time `at`, and any later try at it, once its time has been requested or its
 * notice dismissed.
 */
export const forgetMissedPunch = (at) => (dispatch, getState) => {
  const punch = selectPunch(getState());
  const answered = punch?.failure && (earlierTry(selectMissedPunches(getState()), punch) ?? punch).at === at;

  return Promise.all([
    answered && dispatch(dropDraft(DRAFT)),
    dispatch(updateMissed((missed) => missed.filter((one) => one.at !== at))),
  ]);
};

export const markPunchRequested = (at) =>
  updateMissed((missed) => missed.map((one) => (one.at === at ? { ...one, requested: true } : one)));

export const endWithoutPunch = ({ id }) =>
  onePunchAtATime(async (dispatch, getState) => {
    const open = (await dispatch(ownVisits({ current: true }))).find((visit) => visit.id === id);
    const ended = open ? await dispatch(editRecord('visits', open, { status: 'closed' })) : null;

    if (selectPunch(getState())?.visitId === id) await dispatch(dropDraft(DRAFT));

    return ended;
  });
