import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { holdPeriods, voidedHolds } from '#domain/orders/holds.js';
import { orderState, versionAt } from '#domain/orders/order-versions.js';
import { instant, name } from '#domain/records/fields.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Section } from '#src/components/layout/section.jsx';
import { SuggestedField } from '#src/components/medications/suggested-field.jsx';
import { EarlierHolds } from '#src/components/orders/earlier-holds.jsx';
import { HoldCard } from '#src/components/orders/hold-card.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { notBefore, optional } from '#src/forms/schema.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { orderLabel } from '#src/medications/dose-words.js';
import { useDoseTime } from '#src/medications/use-dose-time.js';
import { createRecord } from '#src/store/record-thunks.js';

const EVERYTHING = '*';

const schema = z
  .object({ covers: name, reason: name, startAt: instant, endAt: optional(instant) })
  .check(notBefore('endAt', 'startAt'));

// Splits holds into [current or upcoming, ended or voided], each newest first.
function holdsByState(records, now) {
  const all = sortBy([...holdPeriods(records), ...voidedHolds(records)], ({ startAt }) => -startAt);

  return partition(all, (hold) => !hold.voided && hold.until > now);
}

export function HoldEditorScreen({ route }) {
  const { t } = useTranslation();
  const { clientId, orderId } = route.params;
  const { agency, isSupervisor } = useAccount();
  const { timezone } = agency;
  const { clock } = useServices();
  const dispatch = useDispatch();
  const kind = isSupervisor ? 'hold' : 'away';
  const format = useFormat();
  const orders = useRecords('medOrders', { clientId }).records;
  const holds = useRecords('holds', { clientId }).records;
  const now = useDoseTime({ orders, holds });
  const [current, earlier] = holdsByState(holds, now);
  const options = [
    { value: EVERYTHING, label: t('orders:hold.everything') },
    ...sortBy(
      orders
        .filter((order) => ['active', 'upcoming'].includes(orderState(order, now, timezone)))
        .map((order) => ({ value: order.id, label: orderLabel(t, format, versionAt(order, now)) })),
      'label',
    ),
  ];
  const form = useAppForm({
    draftKey: `hold/${clientId}`,
    schema,
    // A hold on everything, chosen by oversight, would pause all of the client's doses, so it is not a supervisor's
    // default. A caregiver can only record that the client is away, which covers every order.
    defaultValues: {
      covers: isSupervisor ? (orderId ?? null) : EVERYTHING,
      reason: '',
      startAt: clock.now(),
      endAt: null,
    },
    onSave: ({ covers, ...values }) =>
      dispatch(createRecord('holds', { ...values, kind, clientId, orderId: covers === EVERYTHING ? null : covers })),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      saveLabel={t(`orders:hold.save.${kind}`)}
      subtitle={useClientName(clientId)}
      title={t(`medications:client.${kind}`)}
    >
      {current.map((hold) => (
        <HoldCard key={hold.id} hold={hold} orders={orders} />
      ))}
      <Section gap="lg" title={t(`orders:hold.new.${kind}`)}>
        {isSupervisor ? (
          <ChoiceField control={control} label={t('orders:hold.covers')} name="covers" options={options} />
        ) : null}
        <SuggestedField
          form={form}
          label={t('common:reason')}
          multiline={false}
          name="reason"
          suggestions={t('orders:suggest.hold').split(', ')}
        />
        <DateTimeField control={control} label={t('fields:name.startAt')} name="startAt" />
        <DateTimeField
          optional
          control={control}
          hint={t('orders:hold.endHint')}
          label={t('fields:name.endAt')}
          name="endAt"
        />
      </Section>
      <EarlierHolds holds={earlier} orders={orders} />
    </FormScreen>
  );
}
