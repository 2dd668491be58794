import { TeamScreen } from '#src/app/team/team.jsx';
import { TeamMemberScreen } from '#src/app/team/team-member.jsx';
import { routes } from '#src/navigation/routes.js';

export const teamScreens = [
  { name: routes.team, component: TeamScreen, supervisorOnly: true },
  { name: routes.teamMember, component: TeamMemberScreen, supervisorOnly: true },
];
