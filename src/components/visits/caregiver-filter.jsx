import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName } from '#domain/typing/fold-text.js';
import { Select } from '#src/components/select.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

/**
 * Lets a supervisor choose one worker. `value` is a user's id, or undefined for everyone. Deactivated workers are
 * listed last, since their hours still count.
 */
export function CaregiverFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { records } = useRecords('users');
  const options = useMemo(() => {
    const staff = sortBy(
      records.filter(({ approved }) => approved),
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
  }, [records, t]);

  return (
    <Select
      label={t('history:caregiver')}
      options={options}
      value={value ?? EVERYONE}
      onChange={(id) => onChange(id === EVERYONE ? undefined : id)}
    />
  );
}
