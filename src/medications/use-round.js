import { createContext, useContext } from 'react';

import { followUpAt } from '#domain/medications/follow-ups.js';
import { removalStatus } from '#domain/medications/patches.js';
import { jointState } from '#src/hooks/use-records.js';

export const RoundContext = createContext(null);

/** Today's doses as `RoundProvider` has worked them out. */
export const useRound = () => useContext(RoundContext);

/**
 * The round's state, as `useRecords` gives one, for the clients who pass `isWanted`. A client whose download was cut off must not
 * hide the others, so once nothing more is on its way the state is `complete` without her, and she is among `missingIds`.
 * Those are not narrowed by `isWanted`, since the phone may not know yet that she lives at this address.
 */
export function roundStateFor({ loading, complete, downloading, clients, missingIds, isDownloaded }, isWanted) {
  const hasPart = ({ id: clientId }) => isWanted({ clientId }) && isDownloaded({ clientId });

  if (complete || downloading || !clients.some(hasPart)) return { loading, complete, downloading };

  return { loading, complete: true, downloading, missingIds };
}

/** The same for the clients that are hers, once the phone knows who they are. */
export const stateOfHers = (round) =>
  round.regulars.complete ? roundStateFor(round, round.isHers) : jointState([round, round.regulars]);

export function useDueFollowUps() {
  const { followUps, inScope, now } = useRound();

  return followUps.filter((entry) => inScope(entry) && followUpAt(entry) <= now);
}

/** The patches that are due or overdue to come off. */
export function useDuePatches() {
  const { patches, inScope, clientsById, now } = useRound();

  return patches.filter(
    (patch) => inScope(patch) && clientsById.has(patch.clientId) && removalStatus(patch, now) !== 'pending',
  );
}
