import { createAction } from '@reduxjs/toolkit';

const NOTHING = { account: null, buckets: {}, catalog: null, progress: null, outbox: null };

export const storageChanged = createAction('storage/changed');

function withBuckets(before, changed) {
  const buckets = { ...before, ...changed };

  for (const name of Object.keys(changed)) if (!changed[name]) delete buckets[name];

  return buckets;
}

// A mirror of what storage has in memory. Only storage changes it, after each read and each successful write. It is a plain
// reducer because createSlice would deep-freeze these objects, which belong to storage.
export function storageReducer(state = NOTHING, action) {
  if (!storageChanged.match(action)) return state;

  const { buckets, ...parts } = action.payload;

  return { ...state, ...parts, buckets: buckets ? withBuckets(state.buckets, buckets) : state.buckets };
}

export const selectAccount = (state) => state.storage.account;
