import compact from 'lodash/compact.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasComingShift } from '#domain/shifts/coming-shifts.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';

/**
 * Gives the function that adds, to a message about deactivating a worker or archiving a program or location, that shifts are still
 * planned with it. `term` is 'workerId', 'programId' or 'locationId'. Without such shifts the message stays as it is.
 */
export function useShiftsLeft(term, id) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const now = useNow();
  const plans = useRecords('shiftPlans', id ? { current: true } : null).records;
  const areLeft = useMemo(
    // A house's shifts pass to another resident's location by themselves.
    () => hasComingShift(plans, { [term]: id, ...(term === 'locationId' && { placeId: null }) }, { now, timezone }),
    [plans, term, id, now, timezone],
  );

  return (message) => compact([message, areLeft && t(`shifts:left.${term}`)]).join('\n\n');
}
