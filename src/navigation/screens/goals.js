import { ClientGoalsScreen } from '#src/app/goals/client-goals.jsx';
import { GoalEditorScreen } from '#src/app/goals/goal-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const goalsScreens = [
  {
    name: routes.clientGoals,
    component: ClientGoalsScreen,
    profileTab: { icon: 'flag-outline', labelKey: 'goals:tab' },
  },
  { name: routes.goalEditor, component: GoalEditorScreen, supervisorOnly: true },
];
