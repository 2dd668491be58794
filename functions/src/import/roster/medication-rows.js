import pickBy from 'lodash/pickBy.js';

import { foldName } from '../../../../domain/typing/fold-text.js';
import { checkLengths, quoted } from '../values.js';
import { keyword, refuse, rowReader } from './row-reader.js';

const YES = /^(y|yes|x|true|1|prn|as needed|si)$/;
const NO = /^(n|no|false|0|scheduled|routine)$/;
const AS_NEEDED = /\bprn\b|as needed/i;
const STATUSES = Object.entries({
  active: /^(|a|active|current|new|ongoing|y|yes|x|true|1|activ[ao])$/,
  'on-hold': /^(hold|on.hold|held|paused|suspended|en pausa)$/,
  stopped:
    /^(d\/?c('?d)?|discontinued|stopped|inactive|not active|ended|expired|completed|cancell?ed|n|no|false|0|descontinuad[ao])$/,
});
const LABELS = Object.entries({
  dose: 'Dose',
  unit: 'Unit',
  form: 'Form',
  route: 'Route',
  frequency: 'Frequency',
  times: 'Times',
  prn: 'As needed',
  startDate: 'Start',
  endDate: 'End',
});

function isAsNeeded({ prn, frequency = '' }) {
  if (YES.test(keyword(prn)) || AS_NEEDED.test(frequency)) return true;

  return NO.test(keyword(prn)) ? false : null;
}

/** Whatever the row says of its client. The plan finds the one client whom all of it fits. */
export function clientDescribed({ cells, date, identifier }) {
  const { firstName, lastName, fullName } = cells;
  const recordNo = identifier('recordNo', refuse);

  checkLengths({ recordNo, firstName, lastName, fullName });
  if (!recordNo && !fullName && !(firstName && lastName)) refuse('noClient');

  return pickBy({ recordNo, firstName, lastName, fullName, dob: date('dob', refuse) });
}

/**
 * Which order a row of a medication list is about, as { described, drugName, key }. A list has no ids, so the key is
 * the drug, its strength and whether it is as needed.
 */
export function orderNamedIn(row, sheet) {
  const reader = rowReader(row, sheet);
  const { drugName: drug, strength = '' } = reader.cells;

  if (!drug) refuse('missing', { field: 'drugName' });

  const drugName = ` ${foldName(drug)} `.includes(` ${foldName(strength)} `) ? drug : `${drug} ${strength}`.trim();
  const key = `list|${foldName(drugName).replaceAll(' ', '')}|${Boolean(isAsNeeded(reader.cells))}`;

  checkLengths({ drugName });

  return { described: clientDescribed(reader), drugName, key };
}

/** The order in one row of a medication list. Its cells stay text, from which a supervisor sets the order up. */
export function orderOfRow(row, { warn, ...sheet }) {
  const named = orderNamedIn(row, sheet);
  const { cells, date } = rowReader(row, sheet);
  const [stated] =
    STATUSES.find(([, words]) => words.test(keyword(cells.status))) ??
    refuse('unknownStatus', { value: quoted(cells.status) });
  const days = pickBy({ startDate: date('startDate', warn), endDate: date('endDate', warn) });
  const labelled = LABELS.filter(([field]) => cells[field]).map(
    ([field, label]) => `${label}: ${days[field] ?? cells[field]}`,
  );

  return {
    ...named,
    source: {
      origin: 'list',
      drugName: named.drugName,
      dosageText: [...labelled, cells.directions].filter(Boolean).join('; '),
      prn: isAsNeeded(cells),
      prescriber: cells.prescriber,
      purpose: cells.purpose,
      status: days.endDate < sheet.today ? 'completed' : stated,
    },
  };
}
