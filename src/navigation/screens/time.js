import { ClientVisitsScreen } from '#src/app/clients/client-visits.jsx';
import { ClockScreen } from '#src/app/clock/clock.jsx';
import { TimeCorrectionScreen } from '#src/app/clock/time-correction.jsx';
import { TimeHistoryScreen } from '#src/app/clock/time-history.jsx';
import { TimeRequestScreen } from '#src/app/clock/time-request.jsx';
import { VisitScreen } from '#src/app/clock/visit.jsx';
import { useClockAttention } from '#src/components/clock/use-clock-attention.js';

import { routes } from '../routes.js';

export const timeScreens = [
  {
    name: routes.clock,
    component: ClockScreen,
    tab: { icon: 'clock-outline', labelKey: 'clock:title', useAttention: useClockAttention },
  },
  { name: routes.timeHistory, component: TimeHistoryScreen },
  { name: routes.visit, component: VisitScreen },
  { name: routes.timeRequest, component: TimeRequestScreen },
  { name: routes.timeCorrection, component: TimeCorrectionScreen, supervisorOnly: true },
  {
    name: routes.clientVisits,
    component: ClientVisitsScreen,
    profileTab: { icon: 'calendar-clock-outline', labelKey: 'history:tab' },
  },
];
