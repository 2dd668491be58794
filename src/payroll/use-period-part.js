import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const PARTS = ['unresolved', 'workers'];

/** Which `part` of a PeriodView shows, and the props of the Segmented that chooses it, or null while nothing is unresolved. */
export function usePeriodPart(view) {
  const { t } = useTranslation();
  const [value, onChange] = useState('unresolved');
  const options = PARTS.map((part) => ({
    value: part,
    label: t(`payroll:part.${part}`, { number: view[part].length }),
  }));

  if (view.unresolved.length === 0) return { part: 'workers', choice: null };

  return { part: value, choice: { label: t('payroll:show'), options, value, onChange } };
}
