import sortBy from 'lodash/sortBy.js';

import { AUTHORIZATION_COLUMNS, MEDICATION_COLUMNS, UNIT_COLUMNS } from '../../../../domain/import/column-fields.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { ImportProblem } from '../problems.js';
import { REQUIRED_FIELDS, shortened, tidy } from '../values.js';
import { LIKELY_TIER, meaningOf } from './headings.js';

export const HEADER_WITHIN_ROWS = 50;

/** The fields that several columns may fill together. */
export const JOINED_FIELDS = ['allergies', 'drugAllergies', 'otherAllergies', 'times', 'directions', 'modifiers'];

const MAX_COLUMNS = 1000;
const MATCHED_BY_HAND = -1;
const DOSAGE_FIELDS = ['strength', 'dose', 'route'];
const SCHEDULE_FIELDS = ['frequency', 'times', 'prn', 'directions'];
const NEEDED_FOR_AUTHORIZATIONS = ['payer', 'authorizationNo', 'serviceCode', 'firstDay', 'lastDay'];
// What a medication list's headings mean in a list of authorizations.
const AS_AUTHORIZATION = { startDate: 'firstDay', endDate: 'lastDay', unit: 'units', frequency: 'unitsPer' };

// A repeated heading is numbered, so that each of its columns can be matched by itself.
function headingsOf(row) {
  const counts = new Map();

  return row.slice(0, MAX_COLUMNS).map((cell) => {
    const heading = shortened(tidy(cell));
    const count = (counts.get(foldName(heading)) ?? 0) + 1;

    counts.set(foldName(heading), count);

    return heading && count > 1 ? `${heading} (${count})` : heading;
  });
}

// Of several columns for one field, the surest is read. Where two are only likely, neither is.
function withoutRivals(meanings) {
  const known = meanings.filter((meaning) => meaning?.field);

  return meanings.map((meaning) => {
    if (!meaning?.field || JOINED_FIELDS.includes(meaning.field)) return meaning;

    const rivals = known.filter(({ field, tier }) => field === meaning.field && tier <= meaning.tier);
    const loses = rivals.some(({ tier }) => tier < meaning.tier) || (rivals.length > 1 && meaning.tier >= LIKELY_TIER);

    return loses ? undefined : meaning;
  });
}

// A roster often has a payer or an authorization's number, so it lists authorizations only if it has all that they need.
function listsAuthorizations(meanings, isRoster) {
  const fields = meanings.map((meaning) => AS_AUTHORIZATION[meaning?.field] ?? meaning?.field);

  return isRoster
    ? missingForAuthorizations(fields).length === 0
    : !fields.includes('drugName') && (fields.includes('authorizationNo') || fields.includes('serviceCode'));
}

// What some headings mean depends on the others: "Status" is an order's beside "Medication", and otherwise a client's.
function fieldsOf(meanings) {
  const has = (field) => meanings.some((meaning) => meaning?.field === field);
  const chosen = (field) => meanings.some((meaning) => meaning?.field === field && meaning.tier === MATCHED_BY_HAND);
  const isRoster = missingForClients(meanings.map((meaning) => meaning?.field)).length === 0;
  // A roster's "Medications" column has all of a client's drugs in one cell, which is no order.
  const hasOneDrug = meanings.some((meaning) => meaning?.field === 'drugName' && meaning.tier <= LIKELY_TIER);
  const hasDosage = DOSAGE_FIELDS.some(has) || (hasOneDrug && SCHEDULE_FIELDS.some(has));
  const listsOrders = isRoster ? chosen('drugName') || (has('drugName') && hasDosage) : has('drugName') || hasDosage;
  const isAuthorizations = !listsOrders && listsAuthorizations(meanings, isRoster);
  const renamed = { ...AS_AUTHORIZATION, ...(!isRoster && { status: 'authorizationStatus' }) };
  // Beside "Total units", "Unit" is the length of one.
  const isTaken = (field) => has(field) || (field === 'units' && has('totalUnits'));

  return meanings.map((meaning) => {
    const { field = null, tier } = meaning ?? {};

    if (isAuthorizations && renamed[field]) return isTaken(renamed[field]) ? null : renamed[field];
    if (!isAuthorizations && AUTHORIZATION_COLUMNS.includes(field)) return null;
    if (!listsOrders && field === 'status' && !has('clientStatus')) return 'clientStatus';
    if (tier === MATCHED_BY_HAND) return field;
    if (!listsOrders && MEDICATION_COLUMNS.includes(field)) return null;
    if (field === 'fullName') return has('firstName') || has('lastName') ? null : field;

    return ['firstName', 'lastName'].includes(field) && chosen('fullName') ? null : field;
  });
}

/** The required fields that a sheet with these columns lacks, to be a roster. */
export const missingForClients = (fields) =>
  REQUIRED_FIELDS.filter(
    (field) => !fields.includes(field) && !(field.endsWith('Name') && fields.includes('fullName')),
  );

const missingForAuthorizations = (fields) => [
  ...NEEDED_FOR_AUTHORIZATIONS.filter((field) => !fields.includes(field)),
  ...(UNIT_COLUMNS.some((field) => fields.includes(field)) ? [] : ['totalUnits']),
];

/** Of several headers, the one that names the most fields or, with fewer than two, that has the most words. */
export const bestHeader = (headers) =>
  sortBy(
    headers,
    ({ known }) => (known > 1 ? -known : 0),
    ({ known, headings }) => (known > 1 ? 0 : -headings.filter((heading) => /^\p{L}/u.test(heading)).length),
  )[0];

/**
 * A sheet's header, as { index, headings, fields, known }. It is a row near the top, so titles and notes may stand above
 * it. `matches` are the { heading, field } that a person chose, with a null field for a column that is not to be read.
 */
export function findHeader(rows, matches = []) {
  const chosen = new Map(matches.map(({ heading, field }) => [foldName(heading), { field, tier: MATCHED_BY_HAND }]));
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map((row, index) => {
    const headings = headingsOf(row);
    const meanings = headings.map((heading) => chosen.get(foldName(heading)) ?? meaningOf(heading));

    return { index, headings, meanings, known: meanings.filter(Boolean).length };
  });
  const { meanings, ...header } = bestHeader(candidates) ?? { index: 0, headings: [], meanings: [], known: 0 };

  return { ...header, fields: fieldsOf(withoutRivals(meanings)) };
}

/** Why a sheet with this header is no roster, medication list or list of authorizations, or undefined if it can. */
export function headerProblem({ index, fields }, rows) {
  const missing = missingForClients(fields);
  const namesClient = !missing.includes('recordNo') || !missing.some((field) => field.endsWith('Name'));
  const isAuthorizations = fields.some((field) => AUTHORIZATION_COLUMNS.includes(field));
  const lacking = [...(namesClient ? [] : ['recordNo']), ...missingForAuthorizations(fields)];
  const repeated = fields.find(
    (field, column) => field && !JOINED_FIELDS.includes(field) && fields.indexOf(field) < column,
  );

  if (rows.every((row) => row.length === 0)) return new ImportProblem('empty');
  if (rows[index].slice(MAX_COLUMNS).some(tidy)) return new ImportProblem('tooManyColumns', { limit: MAX_COLUMNS });
  if (isAuthorizations && lacking.length > 0) return new ImportProblem('missingColumns', { fields: lacking });
  if (missing.length > 0 && !fields.includes('drugName') && DOSAGE_FIELDS.some((field) => fields.includes(field)))
    return new ImportProblem('missingColumns', { fields: ['drugName'] });
  if (missing.length > 0 && !((fields.includes('drugName') || isAuthorizations) && namesClient))
    return new ImportProblem('missingColumns', { fields: missing });

  return repeated && new ImportProblem('repeatedColumn', { field: repeated });
}
