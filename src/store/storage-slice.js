import { createAction } from '@reduxjs/toolkit';

const NOTHING = { account: null, buckets: {}, catalog: null, progress: null, outbox: null };

export const localChanged = createAction('local/changed');

function withBuckets(before, changed) {
  const buckets = { ...before, ...changed };

  for (const name of Object.keys(changed)) if (!changed[name]) delete buckets[name];

  return buckets;
}

// A mirror of what storage holds in memory. Storage is the only writer, and tells the store after each write succeeds.
// Every save and every read passes here, so it does without Immer's drafts.
export function localReducer(state = NOTHING, action) {
  if (!localChanged.match(action)) return state;

  const { buckets, ...parts } = action.payload;

  return { ...state, ...parts, buckets: buckets ? withBuckets(state.buckets, buckets) : state.buckets };
}

export const selectAccount = (state) => state.local.account;
