import { AttendanceEditorScreen } from '#src/app/groups/attendance-editor.jsx';
import { GroupScreen } from '#src/app/groups/group.jsx';
import { routes } from '#src/navigation/routes.js';

export const groupsScreens = [
  { name: routes.group, component: GroupScreen },
  { name: routes.attendanceEditor, component: AttendanceEditorScreen },
];
