import pick from 'lodash/pick.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { incidentFlags } from '#domain/behavior/behavior.js';
import { unlikelyDates } from '#domain/behavior/incident-dates.js';
import { dayOf, MINUTE } from '#domain/calendar/days.js';
import { instant, longText, name, paragraph, wholeBetween } from '#domain/records/fields.js';
import { namesInUse, usualSpelling } from '#domain/typing/names-in-use.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Suggestions } from '#src/components/records/suggestions.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { ScaleField } from '#src/forms/scale-field.jsx';
import { notBefore, optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';

const BLANK = { type: '', intensity: null, antecedent: '', behavior: '', consequence: '', injury: null, notes: '' };

function schemaFor(clock, needsReason) {
  const past = instant.refine((at) => at <= clock.now() + MINUTE, 'behavior:form.future');

  return z
    .object({
      type: name,
      startAt: past,
      endAt: past,
      intensity: wholeBetween(1, 5),
      antecedent: optional(longText),
      behavior: paragraph,
      consequence: optional(longText),
      injury: z.boolean(),
      notes: optional(longText),
      reason: needsReason ? paragraph : z.string(),
    })
    .check(notBefore('endAt', 'startAt'));
}

export function IncidentEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('behavior:form.edit') : t('behavior:form.new');

  return (
    <WithOriginal entity="incidents" params={params} title={title}>
      {(original) => (
        <IncidentForm clientId={params.clientId} navigation={navigation} original={original} title={title} />
      )}
    </WithOriginal>
  );
}

function IncidentForm({ navigation, clientId, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const { clock } = useServices();
  const { user, agency } = useAccount();
  const { records } = useGrowingHistory('incidents').result;
  const types = useMemo(() => namesInUse(records, 'type'), [records]);
  const needsReason = Boolean(original) && original.userId !== user.id;
  const minute = Math.floor(clock.now() / MINUTE) * MINUTE;
  const blank = { ...BLANK, startAt: minute, endAt: minute };

  function confirmDates({ startAt, endAt }) {
    const doubt = unlikelyDates({ startAt, endAt }, original, clock.now());
    const [start, end] = [startAt, endAt].map((at) => `${format.date(dayOf(at, agency.timezone))}, ${format.time(at)}`);

    return (
      !doubt ||
      confirm({
        title: t(`behavior:unlikely.${doubt}`, { length: format.duration(endAt - startAt) }),
        message: t('behavior:unlikely.message', { start, end }),
        confirmLabel: t('behavior:unlikely.save'),
        cancelLabel: t('common:form.keepEditing'),
      })
    );
  }

  async function onSave({ reason, ...values }) {
    const fields = { ...values, type: usualSpelling(values.type, types, original?.type) };

    if (!(await confirmDates(values))) return false;
    if (original) return dispatch(editRecord('incidents', original, fields, { reason }));

    const { id, day } = await dispatch(
      createRecord('incidents', { ...fields, clientId, day: dayOf(fields.startAt, agency.timezone) }),
    );

    // After an urgent incident the worker goes on to its screen, which offers the on-call number.
    if (incidentFlags(fields).length > 0) navigation.replace(routes.incident, { id, day, clientId });
  }

  const form = useAppForm({
    draftKey: `incident/${original?.id ?? clientId}`,
    schema: schemaFor(clock, needsReason),
    defaultValues: { ...blank, ...pick(original, Object.keys(blank)), reason: '' },
    alwaysKept: original ? [] : ['startAt', 'endAt'],
    onSave,
  });
  const field = (key) => ({ control: form.control, name: key, label: t(`fields:name.${key}`) });
  const yesNo = [
    { value: false, label: t('common:no') },
    { value: true, label: t('common:yes') },
  ];

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      {original ? null : (
        <RowGroup>
          <ListRow
            danger
            detail={t('events:add')}
            icon="alarm-light-outline"
            title={t('events:notBehavior')}
            onPress={() => navigation.replace(routes.emergency, { clientId })}
          />
        </RowGroup>
      )}
      <ChoiceField {...field('injury')} segmented label={t('behavior:form.injury')} options={yesNo} />
      <TextField {...field('type')} />
      <Suggestions form={form} inUse={types} name="type" />
      <DateTimeField {...field('startAt')} />
      <DateTimeField {...field('endAt')} />
      <ScaleField {...field('intensity')} hint={t('behavior:form.intensityHint')} max={5} min={1} />
      <TextField {...field('antecedent')} multiline optional label={t('behavior:form.antecedent')} />
      <TextField {...field('behavior')} multiline label={t('behavior:form.behavior')} />
      <TextField {...field('consequence')} multiline optional label={t('behavior:form.consequence')} />
      <TextField {...field('notes')} multiline optional />
      {needsReason ? <TextField {...field('reason')} multiline hint={t('review:reasonHint')} /> : null}
    </FormScreen>
  );
}
