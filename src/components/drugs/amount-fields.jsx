import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { ingredientKey, WHOLE_DRUG } from '#domain/medications/dose-amounts.js';
import { Notice } from '#src/components/notice.jsx';
import { useOrderValues } from '#src/drugs/use-order-values.js';
import { NumberField } from '#src/forms/number-field.jsx';

const DOSE_FIELDS = ['drugName', 'strength', 'dose', 'unit'];

/** Asks for the milligrams that a 24-hour maximum needs, where the order's unit and strength do not give them. */
export function AmountFields({ form, checker: { check, loading } }) {
  const { t } = useTranslation();
  const { control, setValue, watch } = form;
  const values = useOrderValues(form);

  // The entered milligrams are cleared when the drug, strength, dose or unit changes, since they would then be wrong.
  useEffect(
    () =>
      watch(({ mgPerDose }, { name }) => {
        if (DOSE_FIELDS.includes(name))
          for (const key of Object.keys(mgPerDose))
            if (mgPerDose[key] !== null) setValue(`mgPerDose.${key}`, null, { shouldDirty: true });
      }).unsubscribe,
    [setValue, watch],
  );

  if (loading || !values.unit) return null;

  const { amountsToAsk, uncountable } = check(values);

  return (
    <>
      {amountsToAsk.map((name) => (
        <NumberField
          key={name}
          control={control}
          hint={t('drugs:amount.hint')}
          label={t('drugs:amount.label', { ingredient: name === WHOLE_DRUG ? values.drugName : name })}
          name={`mgPerDose.${ingredientKey(name)}`}
          unit="mg"
        />
      ))}
      {uncountable.map(({ order, version }) => (
        <Notice key={order.id} message={t('drugs:amount.other', { drug: drugLabel(version) })} tone="warning" />
      ))}
    </>
  );
}
