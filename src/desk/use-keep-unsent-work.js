import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';
import { useSession } from '#src/hooks/use-session.js';

/** While there is unsent work or an unfinished form, keeps the key that opens it and has the browser ask before closing. */
export function useKeepUnsentWork() {
  const { crashReports, tab } = useServices();
  const { id } = useAccount().user;
  const losses = useSelector(useSession().selectLosses);
  const hasWork = losses.length > 0;

  // It follows `losses` and not only `hasWork`, because work can come and go between two renders.
  useEffect(() => {
    tab.setUnsent(id, losses.length > 0).catch((error) => crashReports.capture(error, 'storage'));
  }, [crashReports, id, losses, tab]);

  useEffect(() => (hasWork ? tab.warnBeforeClosing() : undefined), [hasWork, tab]);
}
