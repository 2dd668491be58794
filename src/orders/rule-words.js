import { amountText } from '#domain/readings/reading-text.js';
import { amountLabel } from '#src/medications/dose-words.js';

const limitWords = (t, { measure, side, limit }) =>
  t(`dosing:limit.${side}`, { measure: t(`dosing:measure.${measure}`), limit: amountText(measure, limit) });

function rangeWords(t, { from, to }) {
  if (from == null) return t('dosing:scale.upTo', { to });

  return to == null ? t('dosing:scale.andOver', { from }) : t('dosing:scale.between', { from, to });
}

/** Such as "151 to 200: 2 units". */
function rowWords(t, format, row, unit) {
  const noAmount = row.dose === 0 ? t('dosing:scale.none') : t('dosing:scale.call');

  return `${rangeWords(t, row)}: ${row.dose ? amountLabel(format, row.dose, unit) : noAmount}`;
}

function scaleWords(t, format, { slidingScale: rows, unit }) {
  const isOpenEnded = rows[0].from == null && rows.at(-1).to == null;

  return [
    t('dosing:scale.words', { rows: rows.map((row) => rowWords(t, format, row, unit)).join('; ') }),
    !isOpenEnded && t('dosing:scale.otherwise'),
  ];
}

export const holdWords = (t, { holdIf }) => (holdIf ?? []).map((limit) => limitWords(t, limit)).join(' ');

/** A version's sliding scale, limits and removal time, in sentences. */
export const ruleWords = (t, format, version) =>
  [
    ...(version.slidingScale ? scaleWords(t, format, version) : []),
    holdWords(t, version),
    version.siteKind && t('dosing:site.words'),
    version.removeAfterHours && t('dosing:patch.words', { hours: format.number(version.removeAfterHours) }),
  ]
    .filter(Boolean)
    .join(' ');

/** Why an order gives a Ruling. */
export function rulingWords(t, format, { passed, row, outcome }, version) {
  if (passed) return holdWords(t, { holdIf: passed });
  if (row) return t('dosing:ruling.row', { row: rowWords(t, format, row, version.unit) });

  return outcome === 'callNurse' ? t('dosing:ruling.beyond') : undefined;
}

/** What an order says to do, such as "Hold this dose". */
export const rulingTitle = (t, format, { outcome, row, dose }, { unit }) =>
  outcome === 'give' && row
    ? t('dosing:ruling.amount', { amount: amountLabel(format, dose, unit) })
    : t(`dosing:ruling.title.${outcome}`);
