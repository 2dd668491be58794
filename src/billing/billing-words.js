import { codeWithModifiers } from '#domain/authorizations/authorizations.js';

export const DAILY_AUDIT_ICON = 'clipboard-check-outline';

export const unitsLabel = (t, format, units) =>
  units === null ? t('billing:unitsUnknown') : t('billing:units', { count: units, number: format.number(units) });

export const linesLabel = (t, format, count) => t('billing:lines', { count, number: format.number(count) });

export const problemsLabel = (t, problems) => problems.map((problem) => t(`billing:problem.${problem}`)).join(', ');

/** What a supervisor should know of one of a Finding's problems before she opens it. */
export function problemDetail(t, problem, { flags, credentials, units, unitsOver, unitsInNotes }) {
  const details = {
    openFlag: () => flags.map((flag) => t(`flags:${flag}.title`)).join(', '),
    expiredCredential: () => credentials.join(', '),
    mixedUnits: () => t('billing:mixedUnits'),
    overAuthorization: () => t('billing:over', { count: unitsOver }),
    fewerInNotes: () => t('billing:inNotes', { noted: unitsInNotes, units }),
  };

  return details[problem]?.();
}

/** How a FileLine differs from what was exported, such as "T1019 UN: 8 → 4 units". */
export function changeLabel(t, { action, before, ...line }) {
  const sameUnits = action === 'replace' && before.units === line.units;
  const code = line.serviceCode ? codeWithModifiers(line) : t('billing:problem.noCode');

  return t(`billing:change.${sameUnits ? 'details' : action}`, { code, before: before?.units, count: line.units });
}

export const billingSettingsText = (t, format, { from, needsNotes }) =>
  [
    `${t('billing:settings.from')}: ${format.date(from)}`,
    `${t('billing:settings.needsNotes')}: ${t(needsNotes ? 'common:yes' : 'common:no')}`,
  ].join('\n');
