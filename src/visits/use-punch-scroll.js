import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectPunch } from './punch-thunks.js';

/** Gives a `scrollRef` for a Screen, and scrolls to the top after a punch, since its outcome shows there. */
export function usePunchScroll(openVisitId) {
  const scroll = useRef(null);
  const failure = useSelector((state) => selectPunch(state)?.failure);

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [failure, openVisitId]);

  return scroll;
}
