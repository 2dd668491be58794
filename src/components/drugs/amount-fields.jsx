import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { ingredientKey, WHOLE_DRUG } from '#domain/medications/dose-amounts.js';
import { unitFor } from '#domain/medications/unit-words.js';
import { Notice } from '#src/components/notice.jsx';
import { useOrderValues } from '#src/drugs/use-order-values.js';
import { NumberField } from '#src/forms/number-field.jsx';
import { amountKindOf } from '#src/orders/amount-form.js';

const DOSE_FIELDS = ['drugName', 'strength', 'dose', 'unit'];

const isPerUnit = (values) => amountKindOf(values) !== 'fixed';

/** Asks for the milligrams that a 24-hour maximum needs, where the order's unit and strength do not give them. */
export function AmountFields({ form, checker: { check, loading } }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, watch } = form;
  const values = useOrderValues(form);

  // The entered milligrams are cleared when the drug, strength, dose or unit changes, since they would then be wrong. So
  // they are when the question changes from one dose to one unit, or back.
  useEffect(() => {
    let wasPerUnit = isPerUnit(getValues());

    return watch((typed, { name }) => {
      const outdated = DOSE_FIELDS.includes(name) || wasPerUnit !== isPerUnit(typed);

      wasPerUnit = isPerUnit(typed);
      if (outdated)
        for (const [key, mg] of Object.entries(typed.mgPerDose))
          if (mg !== null) setValue(`mgPerDose.${key}`, null, { shouldDirty: true });
    }).unsubscribe;
  }, [getValues, setValue, watch]);

  if (loading || !values.unit) return null;

  const { amountsToAsk, uncountable } = check(values);

  return (
    <>
      {amountsToAsk.map((name) => (
        <NumberField
          key={name}
          control={control}
          hint={t('drugs:amount.hint')}
          label={t(isPerUnit(values) ? 'orders:varies.milligrams' : 'drugs:amount.label', {
            ingredient: name === WHOLE_DRUG ? values.drugName : name,
            unit: unitFor(1, values.unit),
          })}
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
