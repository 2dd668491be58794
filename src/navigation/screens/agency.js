import { AgencyScreen, useAgencyAttention } from '#src/app/agency/agency.jsx';
import { TeamScreen } from '#src/app/team/team.jsx';
import { TeamMemberScreen } from '#src/app/team/team-member.jsx';

import { routes } from '../routes.js';

export const agencyScreens = [
  {
    name: routes.agency,
    component: AgencyScreen,
    supervisorOnly: true,
    tab: { icon: 'office-building-outline', labelKey: 'team:hub.title', useAttention: useAgencyAttention },
  },
  { name: routes.team, component: TeamScreen, supervisorOnly: true },
  { name: routes.teamMember, component: TeamMemberScreen, supervisorOnly: true },
];
