import { useMemo } from 'react';

import { doseFigures } from '#domain/medications/round.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';

import { useRound } from './use-round.js';

/** The doses that Home counts, by status. A supervisor can narrow them to one worker with `userId`. */
export function useDoseFigures(userId) {
  const { isSupervisor } = useAccount();
  const { slots, entries, now, today } = useRound();
  const worker = useRecord('users', { id: isSupervisor ? userId : null }).record;

  return useMemo(() => doseFigures({ slots, entries, now, today, worker }), [slots, entries, now, today, worker]);
}
