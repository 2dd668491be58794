import { ClientNotesScreen } from '#src/app/notes/client-notes.jsx';
import { NoteEditorScreen } from '#src/app/notes/note-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const notesScreens = [
  {
    name: routes.clientNotes,
    component: ClientNotesScreen,
    profileTab: { icon: 'note-text-outline', labelKey: 'notes:tab' },
  },
  { name: routes.noteEditor, component: NoteEditorScreen },
];
