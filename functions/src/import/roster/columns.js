import maxBy from 'lodash/maxBy.js';

import { foldText } from '../../../../domain/typing/fold-text.js';

export const HEADER_WITHIN_ROWS = 50;

const HEADINGS = {
  recordNo: 'record number, record no, record, mrn, medical record number, número de expediente, expediente',
  firstName: 'first name, first, given name, nombre',
  lastName: 'last name, last, family name, surname, apellido, apellidos',
  dob: 'date of birth, dob, birth date, birthday, fecha de nacimiento',
  gender: 'gender, sex, género, sexo',
  address: 'address, street address, home address, dirección',
  city: 'city, ciudad',
  state: 'state',
  zip: 'zip, zip code, postal code, código postal',
  lat: 'latitude, lat, latitud',
  lng: 'longitude, lng, lon, long, longitud',
  program: 'program, programs, program name, programa, programas',
  waiverType: 'waiver type, waiver',
  waiverId: 'waiver id, waiver number, waiver no',
  waiverStart: 'waiver start, waiver start date',
  waiverEnd: 'waiver end, waiver end date',
};

// "Date_of_Birth", "DATE OF BIRTH*" and "Date of birth (required)" are one heading.
const headingKey = (heading) =>
  foldText(heading)
    .replace('#', 'number')
    .replace(/\([^()]*\)|[^a-z0-9]/g, '');

const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, list]) => list.split(', ').map((heading) => [headingKey(heading), field])),
);

export const fieldOf = (heading) => FIELDS.get(headingKey(heading));

// The header is the row near the top that names the most columns, so titles and notes may stand above it.
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map((headings, index) => {
    const fields = headings.map(fieldOf);

    return { index, headings, fields, known: fields.filter(Boolean).length };
  });

  return maxBy(candidates, 'known') ?? { index: 0, headings: [], fields: [], known: 0 };
}
