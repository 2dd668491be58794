import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';
import { useEffect, useMemo, useState } from 'react';

import { clientOutlooks } from '#domain/authorizations/client-outlooks.js';
import { EVERY_CLIENT, useUnitRecords } from '#src/authorizations/use-outlooks.js';
import { useServices } from '#src/hooks/use-services.js';

// How many milliseconds one stretch of counting may hold up the page.
const STRETCH = 20;

// Gives `clientOutlooks`' outlooks, and counts a client again only when her records or the moment have changed.
function rememberOutlooks() {
  const last = new Map();

  return (records, moment) => {
    const given = [records, moment];

    if (!isEqual(last.get(records.clientId)?.given, given))
      last.set(records.clientId, { given, outlooks: clientOutlooks(records, moment).outlooks });

    return last.get(records.clientId).outlooks;
  };
}

/**
 * Every live authorization as { id, authorization, outlook(), lastOutlook }. `outlook()` counts its client on the spot, and is
 * for the rows on the screen. Sorting and filters need every row's, which takes a large agency seconds, so they use
 * `lastOutlook`. All rows get a new one together, and until then `counting` is true.
 */
export function useAllOutlooks() {
  const { clock } = useServices();
  const { recordsOf, moment, authorizations, ...state } = useUnitRecords(EVERY_CLIENT);
  const hasRecords = !state.loading && state.scheduleComplete;
  const isReady = useIsFocused() && hasRecords;
  const [outlooksOf] = useState(rememberOutlooks);
  const [counted, setCounted] = useState({ outlooks: new Map() });

  useEffect(() => {
    if (!isReady) return undefined;

    const waiting = uniq(authorizations.map(({ clientId }) => clientId));
    const outlooks = new Map();
    let cancel = clock.after(0, countSome);

    function countSome() {
      const until = clock.now() + STRETCH;

      while (waiting.length > 0 && clock.now() < until)
        for (const one of outlooksOf(recordsOf(waiting.pop()), moment)) outlooks.set(one.authorization.id, one);

      if (waiting.length > 0) cancel = clock.after(0, countSome);
      else setCounted({ outlooks, recordsOf, moment });
    }

    return () => cancel();
  }, [isReady, outlooksOf, recordsOf, moment, authorizations, clock]);

  const rows = useMemo(() => {
    const outlookOf = ({ id, clientId }) =>
      outlooksOf(recordsOf(clientId), moment).find(({ authorization }) => authorization.id === id);

    return authorizations.map((authorization) => ({
      id: authorization.id,
      authorization,
      outlook: once(() => (hasRecords ? outlookOf(authorization) : counted.outlooks.get(authorization.id))),
      lastOutlook: counted.outlooks.get(authorization.id),
    }));
  }, [authorizations, hasRecords, outlooksOf, recordsOf, moment, counted]);

  return { rows, counting: isReady && (counted.recordsOf !== recordsOf || counted.moment !== moment), ...state };
}
