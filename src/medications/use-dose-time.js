import min from 'lodash/min.js';
import { useMemo } from 'react';

import { instantOf } from '#domain/calendar/days.js';
import { roundChangeTimes } from '#domain/medications/round.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';

const NONE = [];

/**
 * The time, for showing these records. It is renewed at midnight and whenever one of them changes by time alone, which includes
 * a hold or a stop that has only just been saved.
 */
export function useDoseTime({ slots = NONE, entries = NONE, orders = NONE, holds = NONE, patches = NONE }) {
  const midnight = instantOf(useToday(), '00:00', useAccount().agency.timezone);
  const turns = useMemo(
    () => roundChangeTimes({ slots, entries, orders, holds, patches }),
    [slots, entries, orders, holds, patches],
  );

  return useNow((at) => min([midnight, ...turns].filter((turn) => turn > at)));
}
