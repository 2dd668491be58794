import isEqual from 'lodash/isEqual.js';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { taskSentences, withSentencesUpdated } from './task-sentences.js';

/**
 * Keeps a waiver note's activities in step with the results of its visit's tasks, and takes back the attestation when they
 * change. `terms` are useBillableVisits's for the visit, or nothing while they load.
 *
 * @returns {boolean} Whether they have changed. The author must then check the text, as a sentence that she reworded stays.
 */
export function useTaskSentences(form, terms) {
  const [written, changed] = useWatch({ control: form.control, name: ['taskSentences', 'tasksChanged'] });
  const current = terms ? taskSentences(terms) : written;
  const isStale = !isEqual(written, current);

  const update = useEffectEvent(() => {
    const { activities, taskSentences: before } = form.getValues();
    const text = withSentencesUpdated(activities, before, current);

    form.setValue('taskSentences', current);
    form.setValue('activities', text, { shouldDirty: true, shouldValidate: Boolean(text) });
    form.setValue('attested', false);
    form.setValue('tasksChanged', true);
  });

  useEffect(() => {
    if (isStale) update();
  });

  return changed;
}
