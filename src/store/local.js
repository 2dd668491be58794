import { createSlice } from '@reduxjs/toolkit';

// A mirror of what storage holds in memory. Storage is the only writer, and tells the store after each write succeeds.
export const localSlice = createSlice({
  name: 'local',
  initialState: { account: null, buckets: {}, catalog: null, progress: null, outbox: null },
  reducers: {
    localChanged(state, { payload: { buckets = {}, ...parts } }) {
      Object.assign(state, parts);

      for (const [name, records] of Object.entries(buckets)) {
        if (records) state.buckets[name] = records;
        else delete state.buckets[name];
      }
    },
  },
});

export const { localChanged } = localSlice.actions;

export const selectAccount = (state) => state.local.account;
