import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { isOfflineError } from '#src/errors/coded-error.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { callServer } from '#src/store/server-requests.js';

function expectedCause(error) {
  if (isOfflineError(error)) return 'unreachable';

  return error.code === 'denied' ? 'denied' : null;
}

/**
 * Makes a report on the server and shares it. `made` is { request, file, summary }. The file stays in memory until it
 * is shared.
 */
export function useReport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const { files } = useServices();
  const [{ made, failure }, setOutcome] = useState({});

  function explain(error) {
    const cause = error.details?.code ?? expectedCause(error);
    const values = mapValues(error.details?.values, (value) => format.number(value));

    throw cause ? Object.assign(error, { messageKey: `reports:failure.${cause}`, values }) : error;
  }

  const make = useAction(
    async (request) => {
      const call = callServer('exportReport', request, { timeoutMs: 5 * MINUTE });

      setOutcome({});
      const { summary, ...file } = await dispatch(call).catch(explain);

      setOutcome({ made: { request, file, summary } });
    },
    { failure: t('reports:failure.failed'), onFailure: (message) => setOutcome({ failure: message }) },
  );
  const share = useAction(() => files.share(made.file), { failure: t('reports:shareFailed') });

  return { made, failure, make, share, discard: () => setOutcome({}) };
}
