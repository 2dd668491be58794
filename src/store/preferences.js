import { keepDraft, selectDraft } from './drafts.js';

// A user's small choices on this phone. They are stored beside her drafts, so they are encrypted and are wiped when she signs out.
const PREFIX = 'preference.';

export const selectPreference = (state, name) => selectDraft(state, PREFIX + name);

// Null forgets the choice.
export const keepPreference = (name, value) => keepDraft(PREFIX + name, value);
