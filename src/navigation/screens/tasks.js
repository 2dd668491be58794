import { TaskEditorScreen } from '#src/app/tasks/task-editor.jsx';
import { TaskResultScreen } from '#src/app/tasks/task-result.jsx';
import { TasksScreen } from '#src/app/tasks/tasks.jsx';
import { VisitTasksScreen } from '#src/app/tasks/visit-tasks.jsx';
import { routes } from '#src/navigation/routes.js';

export const tasksScreens = [
  { name: routes.tasks, component: TasksScreen },
  { name: routes.taskEditor, component: TaskEditorScreen, supervisorOnly: true },
  { name: routes.visitTasks, component: VisitTasksScreen },
  { name: routes.taskResult, component: TaskResultScreen },
];
