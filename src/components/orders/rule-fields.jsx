import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SITE_KINDS } from '#domain/medications/sites.js';
import { Fold } from '#src/components/layout/fold.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAmountKind } from '#src/orders/use-amount-kind.js';

import { HoldLimitFields } from './hold-limit-fields.jsx';
import { SlidingScaleFields } from './sliding-scale-fields.jsx';

/** The order editor's fold for hold limits, a sliding scale and sites. */
export function RuleFields({ control }) {
  const { t } = useTranslation();
  const [holdIf, siteKind] = useWatch({ control, name: ['holdIf', 'siteKind'] });
  const amountKind = useAmountKind(control);
  const hasScale = amountKind === 'scale';

  return (
    <Fold open={holdIf.length > 0 || hasScale || Boolean(siteKind)} title={t('dosing:editor.more')}>
      <HoldLimitFields control={control} />
      {amountKind === 'taper' ? null : (
        <ToggleField
          control={control}
          hint={hasScale ? t('dosing:editor.scaleHint') : undefined}
          label={t('dosing:editor.usesScale')}
          name="usesScale"
        />
      )}
      {hasScale ? <SlidingScaleFields control={control} /> : null}
      <ChoiceField
        optional
        control={control}
        label={t('dosing:editor.siteKind')}
        name="siteKind"
        options={SITE_KINDS.map((value) => ({ value, label: t(`dosing:editor.kind.${value}`) }))}
      />
      {siteKind === 'patch' ? (
        <NumberField optional control={control} label={t('dosing:editor.removeAfterHours')} name="removeAfterHours" />
      ) : null}
    </Fold>
  );
}
