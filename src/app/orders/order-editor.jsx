import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { importWarning } from '#domain/orders/imported-order.js';
import { AmountFields } from '#src/components/drugs/amount-fields.jsx';
import { DrugFields } from '#src/components/drugs/drug-fields.jsx';
import { DrugWarnings } from '#src/components/drugs/drug-warnings.jsx';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { SuggestedField } from '#src/components/medications/suggested-field.jsx';
import { Notice } from '#src/components/notice.jsx';
import { OrderEndings } from '#src/components/orders/order-endings.jsx';
import { RuleFields } from '#src/components/orders/rule-fields.jsx';
import { ScheduleFields } from '#src/components/orders/schedule-fields.jsx';
import { SchedulePreview } from '#src/components/orders/schedule-preview.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { checkIssues, enteredAmounts, lacksAmount, withAllergyReason } from '#src/drugs/order-check.js';
import { useOrderCheck } from '#src/drugs/use-order-check.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';
import { orderOptions } from '#src/medications/dose-words.js';
import { lostDoseIssues, orderChanges, orderFormSchema, orderValues } from '#src/orders/order-form.js';
import { useAmountKind } from '#src/orders/use-amount-kind.js';
import { saveRecord } from '#src/store/record-thunks.js';

function OrderForm({ clientId, original, title }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { user, agency } = useAccount();
  const { timezone } = agency;
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const checker = useOrderCheck(clientId, original);
  const { client, others } = checker;
  const linkable = orderOptions(others);
  const [defaultValues] = useState(() => orderValues(original, clock.now(), timezone));

  const agreesToNoAmount = () =>
    confirm({
      title: t('drugs:amount.question'),
      message: t('drugs:amount.consequence'),
      confirmLabel: t('drugs:amount.confirm'),
      cancelLabel: t('common:form.keepEditing'),
    });

  async function save(values) {
    const check = checker.check(values);

    if (lacksAmount(values, check) && !(await agreesToNoAmount())) return false;

    return dispatch(
      saveRecord('medOrders', original, {
        clientId,
        ...orderChanges(original, { ...values, mgPerDose: enteredAmounts(values, check) }, clock.now(), timezone),
        ...withAllergyReason(original, values, check, { user, at: clock.now() }),
      }),
    );
  }

  const form = useAppForm({
    draftKey: `order/${original?.id ?? clientId}`,
    schema: orderFormSchema(clock, (values) => [
      ...checkIssues(values, checker.check(values)),
      ...lostDoseIssues(original, values, clock, timezone),
    ]),
    defaultValues,
    alwaysKept: ['versionsSeen'],
    onSave: save,
  });
  const { control } = form;
  const [begins, versionsSeen] = useWatch({ control, name: ['begins', 'versionsSeen'] });
  const amountKind = useAmountKind(control);
  const last = original?.versions.at(-1);
  const field = (name) => ({ control, name, label: t(`orders:field.${name}`) });
  const usual = (name) => ({
    ...field(name),
    form,
    autoCapitalize: 'none',
    multiline: false,
    suggestions: t(`orders:suggest.${name}`).split(', '),
  });

  return (
    <FormScreen
      form={form}
      saveDisabled={original?.archived || checker.loading}
      saveLabel={last?.stopped ? t('orders:editor.restart') : undefined}
      title={title}
    >
      {client ? <ClientHeading client={client} /> : null}
      <RecordStanding setUp record={original} />
      {original?.archived ? <Notice message={t('orders:editor.archived')} tone="neutral" /> : null}
      {original && importWarning(original) ? (
        <Notice message={t(`orders:importWarning.${importWarning(original)}`)} tone="danger" />
      ) : null}
      {original?.source?.dosageText ? (
        <Notice message={original.source.dosageText} title={t('orders:editor.imported')} />
      ) : null}
      {defaultValues.begins === 'later' ? <Notice message={t('orders:editor.waiting')} tone="warning" /> : null}
      {versionsSeen === defaultValues.versionsSeen ? null : (
        <Notice message={t('orders:editor.changedSinceDraft')} tone="danger" />
      )}
      <DrugFields dictionary={checker.dictionary} form={form} />
      <DrugWarnings checker={checker} form={form} />
      {amountKind === 'fixed' ? <DoseField {...field('dose')} /> : null}
      <SuggestedField {...usual('unit')} autoCorrect={false} />
      <SuggestedField {...usual('route')} />
      <RuleFields control={control} />
      <Section gap="lg" title={t('orders:editor.schedule')}>
        <ScheduleFields control={control} />
        <AmountFields checker={checker} form={form} />
        <ChoiceField
          segmented
          {...field('begins')}
          hint={last ? t('orders:editor.changeHint') : t('orders:editor.startHint')}
          options={(last ? ['now', 'later'] : ['today', 'now']).map((value) => ({
            value,
            label: t(`orders:begins.${value}`),
          }))}
        />
        {begins === 'later' ? <DateTimeField {...field('effectiveFrom')} /> : null}
        <SchedulePreview clientId={clientId} dictionary={checker.dictionary} form={form} original={original} />
      </Section>
      <Section gap="lg" title={t('orders:editor.details')}>
        <TextField multiline optional {...field('instructions')} />
        <TextField optional {...field('purpose')} />
        <TextField optional {...field('prescriber')} autoCapitalize="words" />
        <TextField optional {...field('rxcui')} keyboardType="number-pad" />
        {linkable.length > 0 ? (
          <ChoiceField
            multiple
            optional
            {...field('linkedOrderIds')}
            hint={t('orders:editor.linkHint')}
            options={linkable}
          />
        ) : null}
      </Section>
      {original ? <OrderEndings order={original} /> : null}
    </FormScreen>
  );
}

export function OrderEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('orders:editor.edit') : t('orders:editor.new');

  return (
    <WithOriginal entity="medOrders" params={params} title={title}>
      {(original) => (
        <HeaderFirst title={title}>
          <OrderForm clientId={params.clientId} original={original} title={title} />
        </HeaderFirst>
      )}
    </WithOriginal>
  );
}
