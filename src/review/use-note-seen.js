import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useConcealed } from '#src/hooks/use-concealed.js';
import { PaneContext } from '#src/navigation/wide/pane-context.js';

import { noteKnownItems } from './urgent-news.js';

/** Keeps the items of these ReviewEvents from ringing later, once the screen that lists them is in the supervisor's sight. */
export function useNoteSeen(events) {
  const dispatch = useDispatch();
  const isBesideDetail = useContext(PaneContext)?.isList;
  const inSight = useIsFocused() || isBesideDetail;
  const concealed = useConcealed();

  useEffect(() => {
    if (inSight && !concealed) dispatch(noteKnownItems(events.flatMap(({ items }) => items)));
  }, [dispatch, events, inSight, concealed]);
}
