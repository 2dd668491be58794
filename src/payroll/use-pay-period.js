import { MINUTE } from '#domain/calendar/days.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServerView } from '#src/hooks/use-server-view.js';

import { viewPayPeriod } from './payroll-thunks.js';

// A large agency's period is tens of thousands of reads. The server refuses a close whose figures are out of date.
const KEPT = { keepFor: 5 * MINUTE };

/** The pay period that begins on `from`, as `useServerView` gives it. It is read again when any supervisor closes or reopens one. */
export const usePayPeriod = (from) => useServerView(viewPayPeriod, from, useAccount().agency.lastPayClose?.id, KEPT);
