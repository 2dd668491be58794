import { useContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useRecordsById } from '#src/hooks/use-record.js';
import { ScreensContext } from '#src/navigation/screens-context.js';

import { findDraftScreen } from './draft-screens.js';

/**
 * The route that opens a draft: null if the user has lost the role or the client that its form needs, and undefined
 * while the route is looked up.
 */
export function useDraftScreen({ key, screen: stored }) {
  const dispatch = useDispatch();
  const screens = useContext(ScreensContext);
  const clients = useRecordsById('clients');
  const [found, setFound] = useState();

  useEffect(() => {
    if (!stored) dispatch(findDraftScreen(key)).then(setFound, () => setFound(null));
  }, [dispatch, key, stored]);

  const screen = stored ?? found;
  const clientId = screen?.params?.clientId;

  if (!screen) return screen;

  return screens.some(({ name }) => name === screen.name) && (!clientId || clients.has(clientId)) ? screen : null;
}
