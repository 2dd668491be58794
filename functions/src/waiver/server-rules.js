import { waiverNoteRules } from './waiver-notes.js';

export const waiverServerRules = { waiverNotes: waiverNoteRules };
