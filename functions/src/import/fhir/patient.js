import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

import { day } from '../../../../domain/records/fields.js';
import { ImportProblem } from '../problems.js';
import { checkBorn, checkLengths, checkPresent, locationOf, quoted } from '../values.js';
import { element, identifier, isPatientNumber, isRecordNumber, period, readAs, text } from './shapes.js';

const GEOLOCATION = 'http://hl7.org/fhir/StructureDefinition/geolocation';

const shape = element({
  active: z.boolean(),
  identifier: z.array(identifier),
  name: z.array(element({ use: text, family: text, given: z.array(text.nullable()) })),
  gender: text,
  birthDate: text,
  deceasedBoolean: z.boolean(),
  deceasedDateTime: text,
  address: z.array(
    element({
      use: text,
      type: text,
      period,
      text,
      line: z.array(text),
      city: text,
      state: text,
      postalCode: text,
      extension: z.array(element({ url: text, extension: z.array(element({ url: text, valueDecimal: z.number() })) })),
    }),
  ),
});

function nameOf({ name }) {
  const current = (name ?? []).filter(({ use }) => !['old', 'maiden'].includes(use));

  return current.find(({ use }) => use === 'official') ?? current.find(({ family }) => family) ?? current[0];
}

function homeOf(patient, today) {
  const home = patient.address?.find(
    ({ use, type, period: livedThere }) =>
      (use ?? 'home') === 'home' && type !== 'postal' && !(livedThere?.end < today),
  );

  if (!home) return {};

  const parts = [...(home.line ?? []), home.city, `${home.state ?? ''} ${home.postalCode ?? ''}`.trim()];
  const position = home.extension?.find(({ url }) => url === GEOLOCATION)?.extension;
  const degrees = (axis) => position?.find(({ url }) => url === axis)?.valueDecimal;

  return {
    address: parts.filter(Boolean).join(', ') || home.text,
    street: home.line?.[0] || (!parts.some(Boolean) && home.text),
    lat: degrees('latitude'),
    lng: degrees('longitude'),
  };
}

export function readPatient(resource, { key, today, warn }) {
  const patient = readAs(shape, resource);
  const name = nameOf(patient);
  const home = homeOf(patient, today);
  const fields = pickBy({
    recordNo: (patient.identifier?.find(isRecordNumber) ?? patient.identifier?.find(isPatientNumber))?.value ?? key,
    firstName: name?.given?.[0],
    lastName: name?.family,
    dob: patient.birthDate,
    gender: patient.gender,
  });

  checkLengths({ ...fields, address: home.address, sourceIds: key });
  checkPresent(fields);
  if (!day.safeParse(fields.dob).success) throw new ImportProblem('partialBirthDate', { value: quoted(fields.dob) });
  checkBorn(fields.dob, today);

  const client = { kind: 'client', fields, sourceId: key };

  if (patient.deceasedBoolean || patient.deceasedDateTime) {
    return { ...client, deceased: { on: patient.deceasedDateTime?.slice(0, 10) ?? '' } };
  }

  return patient.active === false ? { ...client, inactive: true } : { ...client, location: locationOf(home, warn) };
}
