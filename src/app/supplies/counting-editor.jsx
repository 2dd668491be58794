import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { sameUnit } from '#domain/medications/dose-amounts.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { MOST_TOLERANCE } from '#domain/orders/schemas.js';
import { name } from '#domain/records/fields.js';
import { canCountIn, likelyCountedUnit } from '#domain/supplies/counted-units.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { rule } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';
import { orderLabel } from '#src/medications/dose-words.js';
import { routes } from '#src/navigation/routes.js';
import { editRecord } from '#src/store/record-thunks.js';

// In mL. Nobody reads a bottle's scale more closely.
const USUAL_TOLERANCE = 0.5;

const isLiquid = (unit) => sameUnit(unit ?? '', 'mL');

const hasSoundTolerance = ({ countedIn, countTolerance }) =>
  !isLiquid(countedIn) || z.number().min(0).max(MOST_TOLERANCE).safeParse(countTolerance).success;

export function CountingEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="medOrders" params={params} title={t('supplies:setUp.title')}>
      {(order) => <CountingForm navigation={navigation} order={order} />}
    </WithOriginal>
  );
}

function CountingForm({ navigation, order }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const { clock } = useServices();
  const { id: orderId, clientId, countedIn, countedFrom, countingStopped } = order;
  const version = versionAt(order, clock.now());
  const converts = (values) => values.countingStopped || canCountIn(order, version, values.countedIn);

  async function onSave(values) {
    const changes = {
      ...values,
      countTolerance: isLiquid(values.countedIn) ? values.countTolerance : null,
      countedFrom: countedFrom ?? clock.now(),
    };

    if (countingStopped && !values.countingStopped)
      changes.countingRestarts = [...(order.countingRestarts ?? []), clock.now()];

    await dispatch(editRecord('medOrders', order, changes));
    if (!countedIn) navigation.replace(routes.supply, { clientId, orderId });
  }

  const form = useAppForm({
    schema: z
      .object({ countedIn: name, countTolerance: z.unknown(), countingStopped: z.boolean() })
      .check(
        rule('countedIn', converts, t('supplies:setUp.cannotConvert', { unit: version.unit })),
        rule('countTolerance', hasSoundTolerance, t('supplies:setUp.toleranceError', { most: MOST_TOLERANCE })),
      ),
    defaultValues: {
      countedIn: countedIn ?? likelyCountedUnit(version),
      countTolerance: order.countTolerance ?? USUAL_TOLERANCE,
      countingStopped: Boolean(countingStopped),
    },
    onSave,
  });
  const typedUnit = useWatch({ control: form.control, name: 'countedIn' });
  const field = (key) => ({ control: form.control, name: key, label: t(`fields:name.${key}`) });

  return (
    <FormScreen
      form={form}
      saveLabel={countedIn ? undefined : t('supplies:setUp.start')}
      subtitle={useClientName(clientId)}
      title={t('supplies:setUp.title')}
    >
      <RecordStanding setUp record={order} />
      <Text variant="strong">{orderLabel(t, format, version)}</Text>
      <TextField {...field('countedIn')} autoCapitalize="none" hint={t('supplies:setUp.unitHint')} />
      {isLiquid(typedUnit) ? (
        <DoseField {...field('countTolerance')} hint={t('supplies:setUp.toleranceHint')} unit="mL" />
      ) : null}
      {countedIn ? <ToggleField {...field('countingStopped')} hint={t('supplies:setUp.stopHint')} /> : null}
    </FormScreen>
  );
}
