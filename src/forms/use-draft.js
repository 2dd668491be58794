import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '#src/hooks/use-services.js';
import { dropDraft, keepDraft } from '#src/store/drafts.js';

import { draftOf } from './draft.js';

const KEEP_AFTER_MS = 300;

/** Keeps what is typed as a draft, and gives the function that drops it. `options` are those of draftOf. */
export function useDraft({ getValues, watch }, key, blank, options) {
  const { name: screenName, params } = useRoute();
  const dispatch = useDispatch();
  const { clock, lifecycle } = useServices();
  const cancelWait = useRef(null);

  const store = useEffectEvent((draftKey) => {
    const draft = draftOf(blank, getValues(), options);

    dispatch(keepDraft(draftKey, draft && { ...draft, screen: { name: screenName, params }, keptAt: clock.now() }));
  });

  useEffect(() => {
    if (!key) return undefined;

    function keep() {
      if (!cancelWait.current) return;
      stopWaiting(cancelWait);
      store(key);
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
  }, [clock, key, lifecycle, watch]);

  return async function drop() {
    stopWaiting(cancelWait);
    if (key) await dispatch(dropDraft(key));
  };
}

function stopWaiting(cancelWait) {
  cancelWait.current?.();
  cancelWait.current = null;
}
