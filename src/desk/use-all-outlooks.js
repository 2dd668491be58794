import { useIsFocused } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { useEffect, useMemo, useRef, useState } from 'react';

import { EVERY_CLIENT, useLookAhead } from '#src/authorizations/use-outlooks.js';
import { useServices } from '#src/hooks/use-services.js';

// In milliseconds: how long one stretch of counting may hold up the page, and how often the table hears of it.
const STRETCH = 10;
const SHOW_EVERY = 1000;

/**
 * Every live authorization as { id, authorization, outlook }. A large agency's schedule takes seconds to count, so that is done a
 * few clients at a time. Meanwhile a row has its last Outlook, or none, and `counting` is true.
 */
export function useAllOutlooks() {
  const { clock } = useServices();
  const { lookAhead, authorizations, ...state } = useLookAhead(EVERY_CLIENT);
  const isReady = useIsFocused() && !state.loading && state.scheduleComplete;
  const countedAt = useRef(new Map());
  const [counted, setCounted] = useState({ outlooks: new Map() });

  useEffect(() => {
    if (!isReady) return undefined;

    // Each clock-out starts the count again, so it begins with the clients who have waited longest.
    const clientIds = uniq(authorizations.map(({ clientId }) => clientId));
    const waiting = sortBy(clientIds, (id) => countedAt.current.get(id) ?? 0).reverse();
    let [fresh, shownAt] = [[], 0];
    let cancel = clock.after(0, countSome);

    function show() {
      const [entries, by] = [fresh.map((one) => [one.authorization.id, one]), waiting.length === 0 && lookAhead];

      [fresh, shownAt] = [[], clock.now()];
      setCounted(({ outlooks }) => ({ outlooks: new Map([...outlooks, ...entries]), by }));
    }

    function countSome() {
      const until = clock.now() + STRETCH;

      while (waiting.length > 0 && clock.now() < until) {
        countedAt.current.set(waiting.at(-1), until);
        fresh.push(...lookAhead(waiting.pop()).outlooks);
      }

      if (waiting.length === 0 || clock.now() - shownAt >= SHOW_EVERY) show();
      if (waiting.length > 0) cancel = clock.after(0, countSome);
    }

    return () => {
      cancel();
      if (fresh.length > 0) show();
    };
  }, [isReady, lookAhead, authorizations, clock]);

  const rows = useMemo(
    () => authorizations.map((one) => ({ id: one.id, authorization: one, outlook: counted.outlooks.get(one.id) })),
    [authorizations, counted.outlooks],
  );

  return { rows, counting: isReady && counted.by !== lookAhead, ...state };
}
