import { useAccount } from '#src/hooks/use-account.js';
import { useServerView } from '#src/hooks/use-server-view.js';

import { viewDailyAudit } from './billing-thunks.js';

/** A BillingView, as `useServerView` gives it. The agency must have its `billing` setting. */
export const useDailyAudit = ({ onlyTotals = false } = {}) =>
  useServerView(viewDailyAudit, onlyTotals, useAccount().agency.billing);
