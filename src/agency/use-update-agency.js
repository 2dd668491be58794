import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { settingsOf } from '#domain/agency/settings.js';
import { changedFields, valuesOf } from '#domain/records/revisions.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFieldWords } from '#src/records/use-field-words.js';
import { useToast } from '#src/toast/use-toast.js';

import { updateAgency } from './agency-thunks.js';

/**
 * For a form of the agency's settings. `seen` has them as the supervisor has seen them, and `save(values)` sends those that
 * differ.
 */
export function useUpdateAgency() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { labels, describe } = useFieldWords();
  const [seen, setSeen] = useState(settingsOf(useAccount().agency));

  // The failure quotes what another supervisor has saved meanwhile. Now that it has been seen, the next save replaces it.
  function quoteCrossed(error) {
    const current = error.details?.current ?? {};
    const lines = Object.entries(current).map(([field, value]) => `${labels[field]}: ${describe(field, value)}`);

    setSeen({ ...seen, ...current });
    throw Object.assign(error, { values: { current: lines.join('\n') } });
  }

  async function save(values) {
    await dispatch(updateAgency(valuesOf(values, changedFields(seen, values)), seen)).catch(quoteCrossed);
    toast(t('agency:settings.saved'));
  }

  return { seen, save };
}
