import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';

import { foldText } from '../../../../domain/typing/fold-text.js';
import { parseDate } from '../../../../domain/typing/typed-dates.js';
import { ImportProblem } from '../problems.js';
import { checkBorn, checkLengths, checkPresent, locationOf, quoted } from '../values.js';
import { parseDegrees } from './degrees.js';

const NOTHING = /^([-–—?]+|#?n\/?a|none|null|tbd)$/i;
const SHEET_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|#+)$/i;
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
const DAY_NUMBER = /^\d{5}([.,]\d+)?$/;
const GENDERS = new Map(
  Object.entries({
    female: 'f female woman femenino mujer',
    male: 'm male man masculino hombre',
    other: 'o other otro',
    unknown: 'u unknown desconocido',
  }).flatMap(([gender, spellings]) => spellings.split(' ').map((spelling) => [spelling, gender])),
);

// Blanks a spreadsheet error, or filler such as "n/a" and "none". Name fields keep such words, since Na and Null are
// real names.
const withoutFiller = (text, field) =>
  SHEET_ERROR.test(text) || (NOTHING.test(text) && !field.endsWith('Name')) ? '' : text;

// ="007" and '007 are how people make a spreadsheet keep the zeros.
const withoutTextMarks = (text = '') => text.replace(/^="(.*)"$|^'(.*)$/, '$1$2');

function refuse(code, values) {
  throw new ImportProblem(code, values);
}

// `row` is a row's text by field. A fault in a required cell refuses the row; any other goes to `warn` and costs only its value.
export function clientOfRow(row, { today, dateOrders, warn }) {
  const cells = mapValues(row, withoutFiller);

  function parsed(field, parse, onFault) {
    const { value, cause } = parse(cells[field] ?? '');

    // Workbooks count days from 1900 or from 1904, and the number alone does not say which.
    if (cause === 'notADate' && DAY_NUMBER.test(cells[field])) return onFault('dayNumber', { field });

    return cause ? onFault('badValue', { field, value: quoted(cells[field]), hint: cause }) : value;
  }

  const date = (field, onFault) =>
    parsed(
      field,
      (text) => {
        const options = { order: dateOrders[field], past: field === 'dob' };
        const written = parseDate(text, options);

        // `today` is passed only to complete a two-digit year. A date with no year at all stays a problem.
        return written.cause === 'ambiguousYear' ? parseDate(text, { ...options, today }) : written;
      },
      onFault,
    );
  const identifier = (field, onFault) =>
    ROUNDED.test(cells[field]) ? onFault('rounded', { field, value: cells[field] }) : withoutTextMarks(cells[field]);

  checkLengths(cells);
  checkPresent({ ...cells, recordNo: withoutTextMarks(cells.recordNo) });

  const person = { recordNo: identifier('recordNo', refuse), firstName: cells.firstName, lastName: cells.lastName };
  const dob = date('dob', refuse);

  checkBorn(dob, today);

  const [waiverStart, waiverEnd] = [date('waiverStart', warn), date('waiverEnd', warn)];
  const backwards = waiverStart && waiverEnd && waiverEnd < waiverStart;
  const [lat, lng] = [parsed('lat', parseDegrees, warn), parsed('lng', parseDegrees, warn)];
  const address = [cells.address, cells.city, `${cells.state ?? ''} ${cells.zip ?? ''}`.trim()]
    .filter(Boolean)
    .join(', ');

  checkLengths({ address });

  return {
    fields: pickBy({
      ...person,
      dob,
      gender:
        cells.gender && (GENDERS.get(foldText(cells.gender.normalize('NFKC')).replace(/\.$/, '')) ?? cells.gender),
      waiverType: cells.waiverType,
      waiverId: identifier('waiverId', warn),
      ...(backwards ? warn('waiverBackwards') : { waiverStart, waiverEnd }),
    }),
    programs: (cells.program ?? '').split(/ ?[;|] ?/).filter(Boolean),
    location: lat === undefined || lng === undefined ? undefined : locationOf({ address, lat, lng }, warn),
  };
}
