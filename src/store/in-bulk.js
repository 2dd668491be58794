// Runs requests that make the server write a great many records, and downloads those once they are done.
export const inBulk =
  (work) =>
  (dispatch, getState, { engine }) =>
    engine.withoutListeners(work);
