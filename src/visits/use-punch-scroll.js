import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectPunch } from './punch-thunks.js';

/** A Screen's `scrollRef`. The outcome of a punch shows at the top, so the screen returns there. */
export function usePunchScroll(openVisitId) {
  const scroll = useRef(null);
  const failure = useSelector((state) => selectPunch(state)?.failure);

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [failure, openVisitId]);

  return scroll;
}
