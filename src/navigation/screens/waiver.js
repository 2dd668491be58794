import { ClientWaiverNotesScreen } from '#src/app/waiver/client-waiver-notes.jsx';
import { WaiverAddendumScreen } from '#src/app/waiver/waiver-addendum.jsx';
import { WaiverCorrectionScreen } from '#src/app/waiver/waiver-correction.jsx';
import { WaiverNoteScreen } from '#src/app/waiver/waiver-note.jsx';
import { WaiverNoteEditorScreen } from '#src/app/waiver/waiver-note-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const waiverScreens = [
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
