import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useConcealed } from '#src/hooks/use-concealed.js';

import { noteKnownItems } from './urgent-news.js';

/** Keeps the items of these ReviewEvents from ringing later, once the screen that lists them is in the supervisor's sight. */
export function useNoteSeen(events) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const concealed = useConcealed();

  useEffect(() => {
    if (focused && !concealed) dispatch(noteKnownItems(events.flatMap(({ items }) => items)));
  }, [dispatch, events, focused, concealed]);
}
