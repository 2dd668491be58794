import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { stepsOf } from '#domain/protocols/protocols.js';
import { isRunning } from '#domain/protocols/seizure-timer.js';
import { reportEvent } from '#src/events/event-thunks.js';
import { recordReading } from '#src/readings/reading-thunks.js';
import { dropDraft, keepDraft, selectDraft } from '#src/store/drafts.js';
import { readRecords } from '#src/store/queries.js';
import { editRecord } from '#src/store/record-thunks.js';

// Timers are stored beside the drafts, so they are encrypted and outlast a restart. There can be several: a second seizure
// may begin before the first is saved.
const KEY = 'seizureTimers';
const NONE = [];

/** @returns {import('#domain/protocols/seizure-timer.js').SeizureTimer[]} */
export const selectTimers = (state) => selectDraft(state, KEY) ?? NONE;

export const selectTimerLosses = createSelector([selectTimers], ({ length }) => ({ 'protocols:timer.loss': length }));

const keepTimers = (change) => (dispatch, getState) => {
  const timers = change(selectTimers(getState()));

  return dispatch(keepDraft(KEY, timers.length > 0 ? timers : null));
};

const update = (id, changesTo) =>
  keepTimers((timers) => timers.map((timer) => (timer.id === id ? { ...timer, ...changesTo(timer) } : timer)));

const readSteps = (clientId) => async (dispatch) => {
  const [client] = await dispatch(readRecords('clients', { clientId }));

  return sortBy(stepsOf(client, 'seizure'), 'minute');
};

/** Gives the client's running timer, after starting one if she has none. */
export const startTimer =
  (clientId) =>
  async (dispatch, getState, { services: { cipher, clock } }) => {
    const tappedAt = clock.now();
    const steps = await dispatch(readSteps(clientId));
    const running = selectTimers(getState()).find((timer) => timer.clientId === clientId && isRunning(timer));

    if (running) return running;

    const ids = { id: cipher.randomId(), reportId: cipher.randomId() };
    const timer = { ...ids, clientId, steps, tappedAt, startedAt: tappedAt, stoppedAt: null, calls: [] };

    await dispatch(keepTimers((timers) => [...timers, timer]));

    return timer;
  };

export const changeTimer = (id, changes) => update(id, () => changes);

export const stopTimer =
  (id) =>
  (dispatch, getState, { services }) =>
    dispatch(update(id, ({ stoppedAt }) => ({ stoppedAt: stoppedAt ?? services.clock.now() })));

export const noteCall = (id, call) =>
  update(id, ({ calls }) => ({ calls: uniqBy([...calls, call], ({ party, at }) => `${party}@${at}`) }));

/** Keeps the time and takes another client's steps, for a timer that was started on the wrong person. */
export const moveTimer = (id, clientId) => async (dispatch) =>
  dispatch(changeTimer(id, { clientId, steps: await dispatch(readSteps(clientId)) }));

/** The draft key of the form that saves a stopped timer. */
export const finishDraftKey = (id) => `seizure/${id}`;

export const dropTimer = (id) => async (dispatch) => {
  await dispatch(keepTimers((timers) => timers.filter((timer) => timer.id !== id)));
  await dispatch(dropDraft(finishDraftKey(id)));
};

// The app can be closed between saving a record and dropping its timer. The next save then edits that record.
const saveOnce = (entity, create, fields) => async (dispatch) => {
  const records = await dispatch(readRecords(entity, { clientId: fields.clientId, withRefused: true }));
  const saved = records.find(({ id }) => id === fields.id);

  return dispatch(saved ? editRecord(entity, saved, fields) : create(fields));
};

/**
 * Ends a timer by saving its seizure as a reading, and as a serious event too if there is a `report`. Gives both records.
 *
 * @param {{ at: number, seizureSeconds: number, notes?: string, report?: { actionTaken, told } }} outcome
 */
export const finishTimer =
  ({ id, reportId, clientId }, { at, seizureSeconds, notes, report }) =>
  async (dispatch) => {
    const seizure = { clientId, at, seizureSeconds };
    // A report may later be made confidential, so its words are not copied to the reading.
    const reading = await dispatch(
      saveOnce('readings', recordReading, { ...seizure, id, readingType: 'seizure', notes: report ? null : notes }),
    );
    const reported = { ...seizure, ...report, id: reportId, eventType: 'seizure', whatHappened: notes };
    const event = report ? await dispatch(saveOnce('seriousEvents', reportEvent, reported)) : null;

    await dispatch(dropTimer(id));

    return { reading, event };
  };
