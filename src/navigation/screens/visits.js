import { ClientVisitsScreen } from '#src/app/visits/client-visits.jsx';
import { ClockScreen } from '#src/app/visits/clock.jsx';
import { OpenVisitsScreen } from '#src/app/visits/open-visits.jsx';
import { PinFromPunchScreen } from '#src/app/visits/pin-from-punch.jsx';
import { TimeCorrectionScreen } from '#src/app/visits/time-correction.jsx';
import { TimeHistoryScreen } from '#src/app/visits/time-history.jsx';
import { TimeRequestScreen } from '#src/app/visits/time-request.jsx';
import { VisitScreen } from '#src/app/visits/visit.jsx';
import { routes } from '#src/navigation/routes.js';
import { useClockAttention } from '#src/visits/use-clock-attention.js';

export const visitsScreens = [
  { name: routes.openVisits, component: OpenVisitsScreen, supervisorOnly: true },
  {
    name: routes.clock,
    component: ClockScreen,
    tab: { icon: 'clock-outline', labelKey: 'clock:title', useAttention: useClockAttention },
  },
  { name: routes.timeHistory, component: TimeHistoryScreen },
  { name: routes.visit, component: VisitScreen },
  { name: routes.timeRequest, component: TimeRequestScreen },
  { name: routes.timeCorrection, component: TimeCorrectionScreen, supervisorOnly: true },
  { name: routes.pinFromPunch, component: PinFromPunchScreen, supervisorOnly: true },
  {
    name: routes.clientVisits,
    component: ClientVisitsScreen,
    profileTab: { icon: 'calendar-clock-outline', labelKey: 'history:tab' },
  },
];
