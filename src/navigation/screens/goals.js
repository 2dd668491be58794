import { ClientGoalsScreen } from '#src/app/clients/client-goals.jsx';
import { ClientWaiverNotesScreen } from '#src/app/clients/client-waiver-notes.jsx';
import { GoalEditorScreen } from '#src/app/clients/goal-editor.jsx';
import { WaiverAddendumScreen } from '#src/app/clients/waiver-addendum.jsx';
import { WaiverCorrectionScreen } from '#src/app/clients/waiver-correction.jsx';
import { WaiverNoteScreen } from '#src/app/clients/waiver-note.jsx';
import { WaiverNoteEditorScreen } from '#src/app/clients/waiver-note-editor.jsx';

import { routes } from '../routes.js';

export const goalsScreens = [
  {
    name: routes.clientGoals,
    component: ClientGoalsScreen,
    profileTab: { icon: 'flag-outline', labelKey: 'goals:tab' },
  },
  { name: routes.goalEditor, component: GoalEditorScreen, supervisorOnly: true },
  {
    name: routes.clientWaiverNotes,
    component: ClientWaiverNotesScreen,
    profileTab: { icon: 'file-sign', labelKey: 'waiver:tab' },
  },
  { name: routes.waiverNote, component: WaiverNoteScreen },
  { name: routes.waiverNoteEditor, component: WaiverNoteEditorScreen },
  { name: routes.waiverAddendum, component: WaiverAddendumScreen },
  { name: routes.waiverCorrection, component: WaiverCorrectionScreen, supervisorOnly: true },
];
