import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '#src/hooks/use-services.js';
import { dropDraft, keepDraft } from '#src/store/drafts.js';

const KEEP_AFTER_MS = 300;

/**
 * Keeps what is typed as a draft, and gives the function that drops it. Only fields that differ from `blank` are kept,
 * so that an old draft cannot undo what someone else has since changed in the others. `alwaysKept` names those whose
 * default will have moved on by the time the draft is opened, such as the present time.
 */
export function useDraft({ getValues, watch }, key, blank, alwaysKept) {
  const dispatch = useDispatch();
  const { clock, lifecycle } = useServices();
  const cancelWait = useRef(null);
  const pinned = useRef(alwaysKept);

  useEffect(() => {
    if (!key) return undefined;

    function keep() {
      if (!cancelWait.current) return;
      stopWaiting(cancelWait);
      const changed = pickBy(getValues(), (value, name) => !isEqual(value, blank[name]));

      dispatch(
        isEmpty(changed) ? dropDraft(key) : keepDraft(key, { ...pick(getValues(), pinned.current), ...changed }),
      );
    }

    const changes = watch((values, { name }) => {
      if (name) cancelWait.current ??= clock.after(KEEP_AFTER_MS, keep);
    });
    const stopFollowing = lifecycle.subscribe(keep);

    return () => {
      keep();
      changes.unsubscribe();
      stopFollowing();
    };
  }, [blank, clock, dispatch, getValues, key, lifecycle, watch]);

  return async function drop() {
    stopWaiting(cancelWait);
    if (key) await dispatch(dropDraft(key));
  };
}

function stopWaiting(cancelWait) {
  cancelWait.current?.();
  cancelWait.current = null;
}
