import { useAccount } from '#src/hooks/use-account.js';
import { useServerView } from '#src/hooks/use-server-view.js';

import { viewPayPeriod } from './payroll-thunks.js';

/** The pay period that begins on `from`, as `useServerView` gives it. It is read again when any supervisor closes or reopens one. */
export const usePayPeriod = (from) => useServerView(viewPayPeriod, from, useAccount().agency.lastPayClose?.id);
