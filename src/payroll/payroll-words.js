import { MILES, OTHER_WORK, paidHours, RATES, sumFigures } from '#domain/payroll/statements.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

const MOST_NAMES = 10;

export const periodDates = (format, { from, to }) =>
  from === to ? format.date(to) : `${format.shortDate(from)} – ${format.date(to)}`;

const signOf = (amount, signed) => (amount < 0 ? '−' : (signed && amount > 0 && '+') || '');

/** Hours as a pay stub has them, such as "38.25 h". With `signed`, a rise has a plus. */
export const hoursLabel = (format, hours, signed) => `${signOf(hours, signed)}${format.number(Math.abs(hours))} h`;

const amountLabel = (format, figure, amount, signed) =>
  MILES.includes(figure)
    ? signOf(amount, signed) + format.t('pay:miles', { miles: format.number(Math.abs(amount)) })
    : hoursLabel(format, amount, signed);

/** The Figures that are not zero, as [{ label, value }]. */
const figureRows = (t, format, figures, { signed, only = [...RATES, ...OTHER_WORK, ...MILES] } = {}) =>
  only
    .filter((figure) => figures[figure] !== 0)
    .map((figure) => ({
      label: t(`payroll:figure.${figure}`),
      value: amountLabel(format, figure, figures[figure], signed),
    }));

/** The same in one line, as in "Regular 40 h · Overtime 2.5 h". */
export const figuresLine = (...args) =>
  joinWithDots(figureRows(...args).map(({ label, value }) => `${label} ${value}`));

export function namesLabel(t, names) {
  const listed = names.slice(0, MOST_NAMES).join('; ');

  return names.length > MOST_NAMES ? t('payroll:andMore', { names: listed, more: names.length - MOST_NAMES }) : listed;
}

/** What to tell a supervisor of a file's `hoursBelowZero`, or null if it has none. */
export function belowZeroCaution(t, format, workers) {
  const names = workers.map((hours) => `${hours.name} (${figuresLine(t, format, hours, { only: RATES })})`);
  const hours = hoursLabel(format, -paidHours(sumFigures(workers)));

  return workers.length > 0 ? t('payroll:caution.belowZero', { hours, names: namesLabel(t, names) }) : null;
}

const OWN_CAUSES = ['open', 'beforeFirstPeriod'];

export function unresolvedTitle(t, { causes, trips }) {
  const titleOf = (cause) => (OWN_CAUSES.includes(cause) ? t(`payroll:cause.${cause}`) : t(`flags:${cause}.title`));

  return trips ? t('payroll:trips', { count: trips }) : joinWithDots(causes.map(titleOf));
}

/** The agency's `payroll` setting, for the audit trail. */
export const payrollSettingsText = (t, format, { every, from, adpCompanyCode, adpDoubleCode }) =>
  joinWithDots([t(`payroll:every.${every}`), format.date(from), adpCompanyCode, adpDoubleCode]);
