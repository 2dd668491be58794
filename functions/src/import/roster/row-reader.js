import mapValues from 'lodash/mapValues.js';

import { foldText } from '../../../../domain/typing/fold-text.js';
import { parseDate } from '../../../../domain/typing/typed-dates.js';
import { ImportProblem } from '../problems.js';
import { quoted } from '../values.js';
import { splitName } from './full-name.js';

const NOTHING = /^([-–—?]+|#?n\/?a|none|null|tbd)$/i;
const SHEET_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|#+)$/i;
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
const DAY_NUMBER = /^\d{5}([.,]\d+)?$/;

/** Whether a cell is a spreadsheet's error, or filler such as "n/a" and "none". */
export const isFiller = (text) => SHEET_ERROR.test(text) || NOTHING.test(text);

/** A cell that should hold one of a few words, as it is compared: without case, accents or a full stop. */
export const keyword = (text = '') => foldText(text.normalize('NFKC')).replace(/\.$/, '');

// Na and Null are real names.
const withoutFiller = (text, field) =>
  (field === 'firstName' || field === 'lastName' ? SHEET_ERROR.test(text) : isFiller(text)) ? '' : text;

// ="007" and '007 are how people make a spreadsheet keep the zeros.
const withoutTextMarks = (text = '') => text.replace(/^="(.*)"$|^'(.*)$/, '$1$2');

export function refuse(code, values) {
  throw new ImportProblem(code, values);
}

/**
 * Reads the values in `row`, which is a row's text by field. Each method reports a fault to `onFault`: either `refuse`,
 * which costs the row, or a function that notes it and gives undefined.
 */
export function rowReader(row, { today, dateOrders, firstNameFirst }) {
  const cells = mapValues(row, withoutFiller);

  function parsed(field, parse, onFault) {
    const { value, cause } = parse(cells[field] ?? '');

    // Workbooks count days from 1900 or from 1904, and the number alone does not say which.
    if (cause === 'notADate' && DAY_NUMBER.test(cells[field])) return onFault('dayNumber', { field });

    return cause ? onFault('badValue', { field, value: quoted(cells[field]), hint: cause }) : value;
  }

  function parseDay(text, field) {
    const options = { order: dateOrders[field], past: field === 'dob' };
    const written = parseDate(text, options);

    // `today` is passed only to complete a two-digit year. A date with no year at all stays a problem.
    return written.cause === 'ambiguousYear' ? parseDate(text, { ...options, today }) : written;
  }

  return {
    cells,
    parsed,
    date: (field, onFault) => parsed(field, (text) => parseDay(text, field), onFault),

    identifier: (field, onFault) =>
      ROUNDED.test(cells[field]) ? onFault('rounded', { field, value: cells[field] }) : withoutTextMarks(cells[field]),

    names: (onFault) =>
      cells.fullName
        ? (splitName(cells.fullName, { firstNameFirst }) ?? onFault('unsplitName', { value: quoted(cells.fullName) }))
        : { firstName: cells.firstName, lastName: cells.lastName },
  };
}
