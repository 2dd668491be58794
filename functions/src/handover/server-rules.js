import { setWaitingReports } from './waiting-reports.js';

export const handoverSharedRules = { reportWaiting: setWaitingReports };
