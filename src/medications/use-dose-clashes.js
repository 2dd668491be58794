import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { clashesOf } from '#domain/medications/dose-clashes.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

import { useRound } from './use-round.js';

/**
 * The signed-in worker's doses that clash with another record, as when two people give one dose. Recent clashes are
 * found in the round's entries, and older ones come from open conflicts. A clash is left out once a supervisor has
 * closed its conflict.
 */
export function useDoseClashes() {
  const { user } = useAccount();
  const { orders, entries, omissions, today, yesterday } = useRound();
  const open = useRecords('conflicts', { current: true, userId: user.id }).records;
  const recent = useRecords('conflicts', { userId: user.id, from: yesterday, to: today }).records;

  return useMemo(() => {
    const conflicts = unionBy(open, recent, 'id').filter(({ givenIds }) => givenIds);
    const known = {
      orders,
      entries: unionBy(
        entries,
        conflicts.flatMap(({ record, others }) => [record, ...others]),
        'id',
      ),
      omissions: unionBy(
        omissions,
        conflicts.flatMap(({ omission }) => omission ?? []),
        'id',
      ),
    };
    const isReviewed = ({ kind, records }) =>
      conflicts.some(
        (one) => one.status !== 'open' && one.kind === kind && records.some(({ id }) => id === one.record.id),
      );

    return clashesOf(user.id, known).filter((clash) => !isReviewed(clash));
  }, [orders, entries, omissions, open, recent, user.id]);
}
