import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '#src/toast/use-toast.js';

import { useServices } from './use-services.js';

/**
 * Wraps an async press handler. `run` ignores presses until the first one ends, and never rejects.
 * An error with a `messageKey` (and `values`) is an expected refusal: its words are shown and no crash is reported.
 *
 * @param {Function} action
 * @param {object} [options]
 * @param {string} [options.failure] The message for any other error.
 * @param {(message: string) => void} [options.onFailure] Shows the message, in place of a toast.
 * @returns {{ run: Function, busy: boolean }}
 */
export function useAction(action, { failure, onFailure } = {}) {
  const { crashReports } = useServices();
  const { t } = useTranslation();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function report(error) {
    if (!error?.messageKey) crashReports.capture(error, 'action');
    const message = error?.messageKey ? t(error.messageKey, error.values) : (failure ?? t('common:actionFailed'));

    if (onFailure) onFailure(message);
    else toast(message, { tone: 'danger' });
  }

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      report(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
