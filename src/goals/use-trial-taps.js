import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAccount } from '#src/hooks/use-account.js';
import { useAnnouncer } from '#src/hooks/use-announcement.js';
import { useServices } from '#src/hooks/use-services.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

import { undoLastTrial } from './trial-thunks.js';

const DOUBLE_TAP_MS = 600;

/**
 * `record` and `undo` for a goal's trials. Every tap on a result counts, however quick. Saves run in order, so that an
 * undo removes the trial tapped just before it.
 */
export function useTrialTaps(goal, today) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const announce = useAnnouncer();
  const toast = useToast();
  const { clock, crashReports } = useServices();
  const { user } = useAccount();
  const queue = useRef(Promise.resolve());
  const lastAt = useRef(0);
  const undoneAt = useRef(0);

  function enqueue(thunk, words) {
    queue.current = queue.current
      .then(async () => {
        const trial = await dispatch(thunk);

        if (trial) announce(t(words, { result: t(`fields:value.${trial.result}`) }));
      })
      .catch((error) => {
        crashReports.capture(error, 'action');
        toast(t('goals:trial.failed'), { tone: 'danger' });
      });
  }

  return {
    record(result) {
      const now = clock.now();
      // A tap in the same millisecond as the last is stamped 1 ms later, so that the trials keep their order.
      const at = now <= lastAt.current && now > lastAt.current - 1000 ? lastAt.current + 1 : now;

      lastAt.current = at;
      undoneAt.current = 0;
      enqueue(
        createRecord('goalTrials', { clientId: goal.clientId, goalId: goal.id, result, at }),
        'goals:trial.saved',
      );
    },

    // A double tap on Undo removes only one trial.
    undo() {
      if (Math.abs(clock.now() - undoneAt.current) < DOUBLE_TAP_MS) return;
      undoneAt.current = clock.now();
      enqueue(undoLastTrial(goal, user.id, today), 'goals:trial.undone');
    },
  };
}
