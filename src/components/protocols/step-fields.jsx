import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { asNeededOrders } from '#domain/medications/round.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { MOST_STEPS } from '#domain/protocols/schemas.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { doseLabel } from '#src/medications/dose-words.js';
import { stepToForm } from '#src/protocols/protocol-form.js';

/** A protocol form's list of `steps`. With `timed`, each has a minute. */
export function StepFields({ control, clientId, timed }) {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'steps' });
  const medications = useMedicationOptions(clientId, fields);
  const add = () => append(stepToForm({ minute: timed && fields.length === 0 ? 0 : null }), { shouldFocus: false });

  function renderStep({ id }, index) {
    const number = index + 1;
    const field = (name) => ({
      control,
      name: `steps.${index}.${name}`,
      label: t(`protocols:form.field.${name}`, { number }),
    });

    return (
      <Card key={id}>
        <Column>
          <Row gap="xs">
            <Column grow>
              <Text level={2} variant="heading">
                {t('protocols:step', { number })}
              </Text>
            </Column>
            {index > 0 ? (
              <IconButton
                icon="arrow-up"
                label={t('protocols:form.moveUp', { number })}
                onPress={() => swap(index, index - 1)}
              />
            ) : null}
            <IconButton icon="close" label={t('protocols:form.remove', { number })} onPress={() => remove(index)} />
          </Row>
          {timed ? <NumberField {...field('minute')} whole hint={t('protocols:form.minuteHint')} unit="min" /> : null}
          <TextField {...field('text')} multiline />
          <TextField {...field('spanish')} multiline optional />
          <SelectField
            {...field('orderId')}
            hint={medications.length > 1 ? undefined : t('protocols:form.noOrders')}
            options={medications}
          />
        </Column>
      </Card>
    );
  }

  return (
    <>
      {fields.map(renderStep)}
      {fields.length < MOST_STEPS ? (
        <Button icon="plus" title={t('protocols:form.add')} variant="outline" onPress={add} />
      ) : (
        <Text variant="detail">{t('protocols:form.full', { most: MOST_STEPS })}</Text>
      )}
    </>
  );
}

// The client's as-needed orders, and any that a step still names although it is no longer active.
function useMedicationOptions(clientId, steps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { timezone } = useAccount().agency;
  const orders = useRecords('medOrders', { clientId }).records;
  const active = asNeededOrders(orders, now, timezone);
  const ended = orders.filter((order) => !active.includes(order) && steps.some(({ orderId }) => orderId === order.id));

  function optionOf(order) {
    const version = versionAt(order, now);
    const drug = drugLabel(version);
    const label = active.includes(order) ? drug : t('protocols:form.ended', { drug });

    return { value: order.id, label, detail: doseLabel(format, version) };
  }

  return [{ value: null, label: t('fields:none') }, ...[...active, ...ended].map(optionOf)];
}
