import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { foldName } from '#domain/typing/fold-text.js';
import { Select } from '#src/components/select.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { readRecords } from '#src/store/queries.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

/**
 * Lets a supervisor choose one worker. `value` is a user's id, or undefined for everyone. Deactivated workers are
 * listed last, since their hours still count. The team is read only when the list opens.
 */
export function CaregiverFilter({ value, onChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chosen = useRecord('users', { id: value }).record;

  function optionsOf(members) {
    const staff = sortBy(
      members.filter(({ approved }) => approved),
      [({ active }) => !active, ({ displayName }) => foldName(displayName)],
    );

    return [
      { value: EVERYONE, label: t('history:allCaregivers') },
      ...staff.map(({ id, displayName, active }) => ({
        value: id,
        label: displayName,
        detail: active ? undefined : t('history:deactivated'),
      })),
    ];
  }

  return (
    <Select
      label={t('history:caregiver')}
      loadOptions={async () => optionsOf(await dispatch(readRecords('users')))}
      options={optionsOf(chosen ? [chosen] : [])}
      value={value ?? EVERYONE}
      onChange={(id) => onChange(id === EVERYONE ? undefined : id)}
    />
  );
}
