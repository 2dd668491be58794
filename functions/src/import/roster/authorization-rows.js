import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';

import { authorizationFields, MOST_MODIFIERS, MOST_UNITS } from '../../../../domain/authorizations/schemas.js';
import { parseCode, parseModifiers } from '../../../../domain/authorizations/typed-codes.js';
import { parseCount } from '../../../../domain/typing/typed-numbers.js';
import { checkLengths, quoted } from '../values.js';
import { clientDescribed } from './medication-rows.js';
import { keyword, refuse, rowReader } from './row-reader.js';

const APPROVED = /^(|approved|authorized|active|current|expired|ended|yes|aprobada|autorizada|activa|vigente|vencida)$/;
const BY_WEEK = /^((per|a|each|por) |\/ ?)?(week|weekly|wk|semana|semanal)$/;
const IN_ALL = /^(|total|in all|entire period|whole period|period|en total)$/;

function limitsOf({ cells, parsed }) {
  const count = (field) => {
    const value = parsed(field, (text) => parseCount(text.replace(/\s*(units?|unidades)$/i, '')), refuse);

    return value > MOST_UNITS ? refuse('manyUnits', { field, limit: MOST_UNITS }) : value;
  };
  const limits = { totalUnits: count('totalUnits'), weeklyUnits: count('weeklyUnits') };
  const units = count('units');
  const period = keyword(cells.unitsPer);

  // A plain "Units" column is a total, unless the row says that it is by the week.
  if (units && !BY_WEEK.test(period) && !IN_ALL.test(period))
    refuse('unknownPeriod', { value: quoted(cells.unitsPer) });
  if (units) limits[BY_WEEK.test(period) ? 'weeklyUnits' : 'totalUnits'] ??= units;
  if (!limits.totalUnits && !limits.weeklyUnits) refuse('noUnits');

  return pickBy(limits);
}

/** The authorization in one row of a list, as { described, fields }. `described` is what the row says of its client. */
export function authorizationOfRow(row, sheet) {
  const reader = rowReader(row, sheet);
  const { cells, date, identifier } = reader;
  const code = parseCode(identifier('serviceCode', refuse));
  const modifiers = union(code.modifiers, parseModifiers(cells.modifiers ?? ''));
  const required = {
    payer: cells.payer,
    authorizationNo: identifier('authorizationNo', refuse),
    serviceCode: code.serviceCode,
    firstDay: date('firstDay', refuse),
    lastDay: date('lastDay', refuse),
  };
  const missing = Object.keys(required).filter((field) => !required[field]);

  if (!APPROVED.test(keyword(cells.authorizationStatus)))
    refuse('notApproved', { value: quoted(cells.authorizationStatus) });
  if (missing.length > 0) refuse('missing', { fields: missing });
  if (required.lastDay < required.firstDay) refuse('authorizationBackwards');
  if (!authorizationFields.modifiers.safeParse(modifiers).success)
    refuse('badModifiers', { value: quoted(modifiers.join(' ')), limit: MOST_MODIFIERS });
  checkLengths(required);

  return { described: clientDescribed(reader), fields: { ...required, modifiers, ...limitsOf(reader) } };
}
