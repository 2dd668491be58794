import isEqual from 'lodash/isEqual.js';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { keptUp, seenWeekOf, weekNews } from '#domain/shifts/week-news.js';
import { useNow } from '#src/hooks/use-now.js';
import { keepPreference, selectPreference } from '#src/store/preferences.js';

const SEEN_WEEK = 'seenWeek';

/** What has changed in `week`, which `useMyWeek` gave, since the user last called `markSeen`. */
export function useWeekNews(week) {
  const dispatch = useDispatch();
  const now = useNow();
  const stored = useSelector((state) => selectPreference(state, SEEN_WEEK));
  // While some plans are still on their way, her shifts would seem to have been taken from her.
  const isKnown = week.complete && !week.loading;
  const seen = useMemo(() => (isKnown ? keptUp(stored, week, now) : null), [isKnown, stored, week, now]);

  useEffect(() => {
    if (seen && !isEqual(seen, stored)) dispatch(keepPreference(SEEN_WEEK, seen));
  }, [dispatch, seen, stored]);

  return {
    news: seen ? weekNews(seen, week, now) : [],
    markSeen: () => dispatch(keepPreference(SEEN_WEEK, seenWeekOf(week))),
  };
}
