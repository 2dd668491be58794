import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ROUNDED_PER, UNIT_LENGTHS } from '#domain/authorizations/schemas.js';
import { DEFAULT_SERVICE_RULE, serviceRulesIn, withServiceRule } from '#domain/authorizations/units.js';
import { fullName } from '#domain/clients/clients.js';
import { nameWithCode, serviceNameIn } from '#domain/clients/service-names.js';
import {
  GROUP_SIZES,
  mixedAuthorizations,
  modifierField,
  REACHES,
  serviceRuleDefaults,
  serviceRuleFormSchema,
  serviceRuleFromForm,
} from '#src/authorizations/service-rule-form.js';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { Text } from '#src/components/text.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { editRecord } from '#src/store/record-thunks.js';

const MOST_NAMED = 5;

export function ServiceRuleEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t('authorizations:rule.title');

  return (
    <WithOriginal entity="programs" params={params} title={title}>
      {(program) => <ServiceRuleForm code={params.code} program={program} title={title} />}
    </WithOriginal>
  );
}

function ServiceRuleForm({ program, code, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timezone } = useAccount().agency;
  const today = useToday();
  const latest = serviceRulesIn(program, code).at(-1) ?? DEFAULT_SERVICE_RULE;
  const clients = useRecordsById('clients');
  const authorizations = useRecords('authorizations', { current: true }).records.filter(({ clientId }) =>
    clients.get(clientId)?.programIds.includes(program.id),
  );
  const service = { program, code, authorizations, timezone };
  const form = useAppForm({
    draftKey: `serviceRule/${program.id}-${code}`,
    schema: serviceRuleFormSchema(service),
    defaultValues: serviceRuleDefaults(latest, { today, timezone }),
    onSave(values) {
      const serviceRules = withServiceRule(program.serviceRules, serviceRuleFromForm(values, code, timezone));

      return dispatch(editRecord('programs', program, { serviceRules }));
    },
  });
  const { control } = form;
  const [unitLength, roundedPer, reach, firstDay] = useWatch({
    control,
    name: ['unitLength', 'roundedPer', 'reach', 'firstDay'],
  });
  const mixed = mixedAuthorizations({ unitLength, reach, firstDay }, service);

  return (
    <FormScreen form={form} subtitle={nameWithCode(serviceNameIn(program, code), code)} title={title}>
      <ChoiceField
        control={control}
        hint={t(`authorizations:rule.unitHint.${unitLength}`)}
        label={t('authorizations:rule.unit')}
        name="unitLength"
        options={UNIT_LENGTHS.map((value) => ({ value, label: t(`authorizations:unitLength.${value}`) }))}
      />
      {unitLength === 'day' ? null : (
        <ChoiceField
          control={control}
          hint={t(`authorizations:rule.roundedHint.${roundedPer}`)}
          label={t('authorizations:rule.rounding')}
          name="roundedPer"
          options={ROUNDED_PER.map((value) => ({ value, label: t(`authorizations:rule.rounded.${value}`) }))}
        />
      )}
      <ChoiceField
        control={control}
        label={t('authorizations:rule.reach')}
        name="reach"
        options={REACHES.map((value) => ({ value, label: t(`authorizations:rule.reaches.${value}`) }))}
      />
      {reach === 'fromDay' ? (
        <DateField
          control={control}
          hint={
            unitLength === latest.unitLength || mixed.length > 0 ? undefined : t('authorizations:rule.notConverted')
          }
          label={t('fields:name.firstDay')}
          name="firstDay"
        />
      ) : null}
      {mixed.length > 0 ? (
        <Notice
          message={mixed
            .slice(0, MOST_NAMED)
            .map(({ clientId, authorizationNo }) => joinWithDots([fullName(clients.get(clientId)), authorizationNo]))
            .join('\n')}
          title={t('authorizations:rule.across', { count: mixed.length })}
          tone="warning"
        />
      ) : null}
      {reach === 'allVisits' || (reach && firstDay <= today) ? (
        <Notice message={t('authorizations:rule.recounts')} tone="warning" />
      ) : null}
      <Section title={t('authorizations:rule.groups')}>
        <Text variant="detail">{t('authorizations:rule.groupsHint')}</Text>
        {GROUP_SIZES.map((size) => (
          <TextField
            key={size}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
            control={control}
            label={t(size === GROUP_SIZES.at(-1) ? 'authorizations:rule.sizeOrMore' : 'authorizations:rule.size', {
              size,
            })}
            name={modifierField(size)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
