import { useTranslation } from 'react-i18next';

import { reasonCodeText } from '#domain/agency/reason-codes.js';
import { SelectField } from '#src/forms/select-field.jsx';

/** A form's `reasonCode`, chosen from one of the agency's lists. An agency without `codes` is not asked. */
export function ReasonCodeField({ control, codes }) {
  const { t } = useTranslation();

  if (!codes) return null;

  return (
    <SelectField
      control={control}
      label={t('fields:name.reasonCode')}
      name="reasonCode"
      options={codes.map((one) => ({ value: one.code, label: reasonCodeText(one) }))}
    />
  );
}
