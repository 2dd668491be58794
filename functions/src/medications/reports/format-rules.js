import { unitFor } from '../../../../domain/medications/unit-words.js';
import { amountText, valueText } from '../../../../domain/readings/reading-text.js';
import { choiceTitle, joinNonEmpty } from '../../reports/format.js';

const MEASURE_NAMES = { systolic: 'systolic pressure', diastolic: 'diastolic pressure', glucose: 'blood sugar' };

function formatRange({ from, to }) {
  if (from == null) return `${to} or under`;

  return to == null ? `${from} or over` : `${from} to ${to}`;
}

function formatScale({ slidingScale: rows, unit }) {
  const formatAmount = (dose) => (dose === null ? 'call the nurse' : `${dose} ${unitFor(dose, unit)}`);
  const lines = rows.map((row) => `${formatRange(row)}: ${formatAmount(row.dose)}`);
  const otherwise = (rows[0].from != null || rows.at(-1).to != null) && 'otherwise call the nurse';

  return `by blood sugar in mg/dL (${joinNonEmpty([...lines, otherwise], '; ')})`;
}

const formatLimit = ({ measure, side, limit }) =>
  `hold if the ${MEASURE_NAMES[measure] ?? measure} is ${side === 'low' ? 'under' : 'over'} ${amountText(measure, limit)}`;

/** A phrase for a version's sliding scale, each of its limits and its removal time. */
export const formatRules = (version) =>
  [
    version.slidingScale && formatScale(version),
    ...(version.holdIf ?? []).map(formatLimit),
    version.removeAfterHours && `remove after ${version.removeAfterHours} h`,
  ].filter(Boolean);

/** The readings that a dose or a "not given" record went by. */
export const formatReadingsTaken = ({ readingsTaken }) =>
  (readingsTaken ?? []).map((reading) => `${choiceTitle(reading.readingType)}: ${valueText(reading)}`);
