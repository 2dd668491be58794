import { newRecord } from '#domain/records/new-record.js';
import { dayAfterEdit } from '#domain/records/record-day.js';
import { entities } from '#domain/records/registry.js';
import { creation, edit, withChange } from '#src/sync/changes.js';

import { selectAccount } from './storage-slice.js';
import { syncSlice } from './sync-status.js';

// Each save resolves, with the record as screens now see it, once it is safe on the phone. It rejects if it is not.
const save =
  (original, item) =>
  async (dispatch, getState, { outbox, engine }) => {
    await outbox.append(item);
    dispatch(syncSlice.actions.madeChange());
    engine.sendSoon();

    return withChange(original, item);
  };

export const createRecord = (entity, fields) => async (dispatch, getState, extra) => {
  const { cipher, clock } = extra.services;
  const { user, agency } = selectAccount(getState());
  const record = newRecord(entity, fields, {
    id: cipher.randomId(),
    author: user,
    at: clock.now(),
    timezone: agency.timezone,
  });

  return dispatch(save(null, creation(entity, record, { opId: cipher.randomId() })));
};

// `original` must be the copy that the person saw, so that an edit which crosses another is noticed. A supervisor's change
// to someone else's record, or to a locked one, needs a reason.
export const editRecord =
  (entity, original, changes, { reason } = {}) =>
  async (dispatch, getState, extra) => {
    const { cipher, clock } = extra.services;
    const { timezone } = selectAccount(getState()).agency;
    const day = entities[entity].movesDay && dayAfterEdit(entity, original, { ...original, ...changes }, timezone);
    const item = edit(entity, original, day ? { ...changes, day } : changes, {
      opId: cipher.randomId(),
      now: clock.now(),
      reason,
    });

    return item ? dispatch(save(original, item)) : original;
  };

// For an editor that serves both a new record and an existing one.
export const saveRecord = (entity, original, fields) =>
  original ? editRecord(entity, original, fields) : createRecord(entity, fields);
