import { syncSlice } from './sync-status.js';

// Thunks for the few things that only the server can do. A request rejects with a `code` such as 'unreachable' or 'denied'.

export const callServer =
  (name, data, { timeoutMs = 30_000 } = {}) =>
  async (dispatch, getState, { engine, services }) => {
    await engine.server.ready();

    return services.backend.call(name, data, { timeoutMs });
  };

export const findOnServer =
  (query) =>
  async (dispatch, getState, { engine }) => {
    await engine.server.ready();

    return engine.server.find(query);
  };

// Stores copies that a function answered with, by entity, so that the screen need not wait for a listener.
export const keepCopies =
  (copies) =>
  (dispatch, getState, { records }) => {
    dispatch(syncSlice.actions.madeChange());

    return records.merge(copies);
  };

// The same for the agency's own document.
export const keepAgency =
  (agency) =>
  (dispatch, getState, { account }) =>
    account.update({ agency });

// Runs `work`, which makes the server write thousands of records, with the listeners off, and pulls those records afterwards.
export const withoutListeners =
  (work) =>
  (dispatch, getState, { engine }) =>
    engine.withoutListeners(work);
