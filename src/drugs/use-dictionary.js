import { useEffect, useState } from 'react';

import { useServices } from '#src/hooks/use-services.js';

let loaded = null;

/**
 * The drug dictionary, which loads the first time that a screen wants it: { dictionary, loading }. `dictionary` is null until
 * then, and stays null if it cannot be loaded, in which case drugs read "not checked" and care goes on.
 */
export function useDictionary(wanted = true) {
  const { crashReports } = useServices();
  const [settled, setSettled] = useState(false);
  const loading = wanted && !loaded && !settled;

  useEffect(() => {
    if (!loading) return;

    import('#domain/drugs/dictionary/index.js')
      .then((dictionary) => (loaded = dictionary))
      .catch((error) => crashReports.capture(error, 'dictionary'))
      .then(() => setSettled(true));
  }, [loading, crashReports]);

  return { dictionary: loaded, loading };
}
