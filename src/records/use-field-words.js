import { useTranslation } from 'react-i18next';

import { REASON_CODE_FIELDS, reasonCodesText } from '#domain/agency/reason-codes.js';
import { toldText } from '#domain/events/events.js';
import { STEP_FIELDS } from '#domain/protocols/protocols.js';
import { feetIn } from '#domain/visits/feet-and-miles.js';
import { WHEREABOUTS_FIELDS } from '#domain/visits/whereabouts.js';
import { contactLine, riskLabels } from '#src/about/about-words.js';
import { serviceRuleText } from '#src/authorizations/authorization-words.js';
import { billingSettingsText, problemsLabel } from '#src/billing/billing-words.js';
import { partyLabel } from '#src/events/event-words.js';
import { staysLabel } from '#src/groups/group-words.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { versionWords } from '#src/orders/schedule-words.js';
import { overtimeRulesText } from '#src/pay/pay-words.js';
import { payrollSettingsText } from '#src/payroll/payroll-words.js';
import { stepsText } from '#src/protocols/protocol-words.js';
import { readingLabel } from '#src/readings/reading-words.js';
import { daysLabel } from '#src/tasks/task-words.js';
import { useCredentialWords } from '#src/team/use-credential-words.js';

const DAY_FIELDS = ['startDate', 'endDate', 'dob', 'waiverStart', 'waiverEnd', 'firstDay', 'lastDay', 'from', 'to'];
const CHOICE_FIELDS = [
  'status',
  'result',
  'kind',
  'reason',
  'role',
  'gender',
  'codeStatus',
  'foodTexture',
  'drinkThickness',
  'rounding',
  ...WHEREABOUTS_FIELDS,
  'report',
  'readingType',
  'eventType',
  'entryType',
  'signedBy',
  'cannotSignReason',
  'site',
  'stoolSize',
  'taskType',
  'timeType',
];

const allergiesIn = (drugs) => [...new Set(drugs.flatMap(({ allergies }) => allergies.map(({ allergy }) => allergy)))];

// An order's `drugs` are the server's bookkeeping, unless one matches an allergy.
const isReadable = (field, value) => (field === 'drugs' ? allergiesIn(value ?? []).length > 0 : value !== undefined);

/**
 * Puts any record's fields into words. `readable(values)` lists the fields to show, which are those with a label in
 * fields.json.
 */
export function useFieldWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const credentialWords = useCredentialWords();
  const programs = useRecordsById('programs');
  const { name: labels, value: choices } = i18n.getResourceBundle(i18n.resolvedLanguage, 'fields');

  function describe(field, value) {
    if (value == null || value === '') return '—';
    // A location without a pin has 0 for both.
    if (value === 0 && (field === 'lat' || field === 'lng')) return '—';
    if (field === 'stays') return staysLabel(t, value, format.dateTime);
    if (value.length === 0 && field === 'allergies') return t('roster:client.allergyState.none');
    if (value.length === 0) return field === 'versions' ? t('fields:draft') : t('fields:none');
    if (typeof value === 'boolean') return value ? t('common:yes') : t('common:no');
    if (field === 'at' || field === 'signaturesFrom' || field.endsWith('At')) return format.dateTime(value);
    if (field === 'start' || field === 'end') return format.time(value);
    if (field === 'changed') return value.map((term) => t(`shifts:term.${term}`)).join(', ');
    if (field === 'radiusM') return `${format.number(feetIn(value))} ft`;
    if (field === 'versions') return versionWords(t, format, value.at(-1));
    if (field === 'readingsTaken') return value.map((reading) => readingLabel(t, reading)).join('\n');
    if (field === 'drugs') return allergiesIn(value).join('; ');
    if (field === 'allergyReasons') return value.map(({ allergy, reason }) => `${allergy}: ${reason}`).join('\n');
    if (field === 'told') return toldText(value, (party) => partyLabel(t, party), format.dateTime);
    if (field === 'about') return value.map((flag) => t(`flags:${flag}.title`)).join(', ');
    if (field === 'contacts') return value.map((contact) => contactLine(t, contact)).join('\n');
    if (field === 'risks') return riskLabels(t, { risks: value }).join(', ');
    if (field === 'diagnoses' || field === 'otherRisks') return value.join('\n');
    if (field === 'credential') return `${value.name}\n${credentialWords.dates(value)}`;
    if (field === 'serviceRules')
      return value.map((rule) => `${rule.code}: ${serviceRuleText(t, format, rule)}`).join('\n');
    if (field === 'serviceNames') return value.map(({ code, name }) => `${code}: ${name}`).join('\n');
    if (field === 'overtimeRules') return overtimeRulesText(t, format, value);
    if (field === 'payroll') return payrollSettingsText(t, format, value);
    if (field === 'payrollFile') return t(`payroll:file.layout.${value}`);
    if (field === 'billing') return billingSettingsText(t, format, value);
    if (field === 'billedAs') return t(`billing:settled.${value}`);
    if (field === 'billingProblems') return problemsLabel(t, value);
    if (field === 'interruptions')
      return value.map(({ startAt, endAt }) => `${format.time(startAt)} – ${format.time(endAt)}`).join('\n');
    if (field === 'weekdays') return daysLabel(format, value);
    if (field === 'programIds') return value.map((id) => programs.get(id)?.name).join(', ');
    if (REASON_CODE_FIELDS.includes(field)) return reasonCodesText([value].flat());
    if (STEP_FIELDS.includes(field)) return stepsText(t, value);
    if (DAY_FIELDS.includes(field)) return format.date(value);

    return CHOICE_FIELDS.includes(field) && Object.hasOwn(choices, value) ? choices[value] : [value].flat().join(', ');
  }

  return {
    labels,
    describe,
    readable: (values) => Object.keys(labels).filter((field) => isReadable(field, values[field])),
  };
}
