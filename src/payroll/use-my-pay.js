import orderBy from 'lodash/orderBy.js';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  awaitsStatement,
  firstDayToCheck,
  openStatements,
  standingStatements,
} from '#domain/payroll/own-statements.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useToday } from '#src/hooks/use-today.js';
import { usePayRecords } from '#src/pay/use-paid-time.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

import { findOwnChanges } from './payroll-thunks.js';

// The phone keeps only recent visits, so the server says which older ones have changed. This is undefined until
// it has answered, and null if it could not be asked.
function useOwnChanges(userId, agency) {
  const dispatch = useDispatch();
  const online = useOnline();
  const [changes, setChanges] = useState();

  useEffect(() => {
    let wanted = true;

    if (online && agency.lastPayClose) {
      dispatch(findOwnChanges(userId, agency)).then(
        (found) => wanted && setChanges(found),
        () => wanted && setChanges(null),
      );
    }

    return () => void (wanted = false);
  }, [dispatch, online, userId, agency]);

  if (!agency.lastPayClose) return [];

  return online ? changes : (changes ?? null);
}

/**
 * The user's own pay, newest first. `closed` has her statements as the server fixed them. `open` has those of the periods
 * that are not closed, worked out from this phone's records, and is null until those are all here. `olderUnchecked` says
 * that an adjustment for an older week may be missing from it.
 */
export function useMyPay() {
  const { user, agency } = useAccount();
  const today = useToday();
  const changes = useOwnChanges(user.id, agency);
  const stored = useRecords('payStatements', { userId: user.id });
  const from = firstDayToCheck(agency, today, changes);
  const records = usePayRecords({ userId: user.id, from, to: today });
  const { loading, complete, downloading } = jointState([stored, records]);
  const closed = useMemo(() => standingStatements(stored.records, agency), [stored, agency]);
  const awaited = useSelector((state) => awaitsStatement(closed, agency, selectSyncedAt(state)));
  const online = useOnline();
  const isReady = complete && !loading && !awaited;
  const open = useMemo(
    () => (isReady ? openStatements(records, closed, { agency, from, today }) : null),
    [isReady, records, closed, agency, from, today],
  );

  return {
    open,
    closed: orderBy(closed, 'from', 'desc'),
    olderUnchecked: changes === null,
    loading,
    downloading: downloading || (awaited && online),
  };
}
