import { useAgencyAttention } from '#src/agency/use-agency-attention.js';
import { AgencyScreen } from '#src/app/agency/agency.jsx';
import { AgencySettingsScreen } from '#src/app/agency/agency-settings.jsx';
import { routes } from '#src/navigation/routes.js';

export const agencyScreens = [
  {
    name: routes.agency,
    component: AgencyScreen,
    supervisorOnly: true,
    tab: { icon: 'office-building-outline', labelKey: 'team:hub.title', useAttention: useAgencyAttention },
  },
  { name: routes.agencySettings, component: AgencySettingsScreen, supervisorOnly: true },
];
