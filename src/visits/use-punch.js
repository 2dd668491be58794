import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { punchesOf } from '#domain/visits/punches.js';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToast } from '#src/toast/use-toast.js';

import { selectPunch } from './punch-thunks.js';
import { useVisitWords } from './use-visit-words.js';

const selectLocating = (state) => selectPunch(state) !== null && !selectPunch(state).failure;

/**
 * `run` dispatches a thunk from punch-thunks.js and confirms the saved punch in a toast. `busy` is true during any
 * punch, whichever screen began it.
 */
export function usePunch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const format = useFormat();
  const words = useVisitWords();
  const locating = useSelector(selectLocating);
  const { run, busy } = useAction(async (thunk) => {
    const visit = await dispatch(thunk);

    if (!visit) return;

    const { side, at, fix } = punchesOf(visit).at(-1);

    toast(t(`clock:done.${side}`, { time: format.time(at), accuracy: words.accuracy(fix) }));
  });

  return { run, busy: busy || locating };
}
