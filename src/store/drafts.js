import { createSelector, createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, values } }) {
      if (values === null) delete state[key];
      else state[key] = values;
    },
  },
});

export const selectDraft = (state, key) => state.drafts[key];

// The forms' drafts, latest first, each with its `key`. A form's key is "{form}/{id}". A key without a slash is
// something else that is stored as a draft, such as a preference.
export const selectFormDrafts = createSelector([(state) => state.drafts], (drafts) =>
  Object.entries(drafts)
    .flatMap(([key, draft]) => (key.includes('/') ? [{ ...draft, key }] : []))
    .sort((one, other) => (other.keptAt ?? 0) - (one.keptAt ?? 0)),
);

export const keepDraft =
  (key, typed) =>
  (dispatch, getState, { drafts, services }) => {
    // A copy, because the store freezes what it is given and the form goes on changing its own.
    const values = JSON.parse(JSON.stringify(typed));

    dispatch(draftsSlice.actions.draftChanged({ key, values }));

    return drafts.put(key, values).catch((error) => services.crashReports.capture(error, 'drafts'));
  };

export const dropDraft = (key) => keepDraft(key, null);
