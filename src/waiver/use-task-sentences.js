import isEqual from 'lodash/isEqual.js';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '#src/toast/use-toast.js';

import { taskSentences, withSentencesUpdated } from './task-sentences.js';

/**
 * Keeps a waiver note's activities in step with the results of its visit's tasks, and takes back the attestation when they
 * change. `terms` are useBillableVisits's for the visit, or nothing while they load.
 */
export function useTaskSentences(form, terms) {
  const { t } = useTranslation();
  const toast = useToast();
  const written = useWatch({ control: form.control, name: 'taskSentences' });
  const current = terms ? taskSentences(terms) : written;
  const isStale = !isEqual(written, current);

  const update = useEffectEvent(() => {
    const { activities, taskSentences: before } = form.getValues();
    const text = withSentencesUpdated(activities, before, current);

    form.setValue('taskSentences', current);
    form.setValue('activities', text, { shouldDirty: true, shouldValidate: Boolean(text) });
    form.setValue('attested', false);
    // A sentence that she reworded cannot be found, so she has to check the text herself.
    toast(t('waiver:form.tasksChanged'));
  });

  useEffect(() => {
    if (isStale) update();
  });
}
