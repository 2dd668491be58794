import isEmpty from 'lodash/isEmpty.js';
import isObject from 'lodash/isObject.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import pickBy from 'lodash/pickBy.js';
import { v5 as nameBasedUuid } from 'uuid';

import { clockOf } from '../format.js';

const NAMESPACE = '6f0b7c1e-52d4-4a39-9c57-0e8d3b1a74f2';

const isPresent = (value) => (isObject(value) ? !isEmpty(value) : value != null && value !== '');

// FHIR's JSON allows no null and no empty text, list or object.
function pruned(value) {
  if (Array.isArray(value)) return value.map(pruned).filter(isPresent);

  return isObject(value) ? pickBy(mapValues(value, pruned), isPresent) : value;
}

export const hl7Coding = (system, code) => ({ system: `http://terminology.hl7.org/CodeSystem/${system}`, code });

export const hl7Concept = (system, code) => ({ coding: [hl7Coding(system, code)] });

export const notesOf = (texts) => texts.filter(Boolean).map((text) => ({ text }));

/**
 * The helpers and references with which a client's resources are written. A record has the same id in each export, so a
 * receiver can merge exports.
 */
export function fhirWriter(agency, client) {
  const uuidOf = memoize((name) => nameBasedUuid(`${agency.id}/${name}`, NAMESPACE));
  const link = (type, key, display) => ({ reference: `urn:uuid:${uuidOf(`${type}/${key}`)}`, display });

  return {
    link,
    resource: (resourceType, key, fields) => ({ resourceType, id: uuidOf(`${resourceType}/${key}`), ...fields }),
    subject: link('Patient', client.id),
    organization: link('Organization', agency.id, agency.name),
    authorOf: ({ userId, authorName }) => link('Practitioner', userId, authorName),
    time: clockOf(agency.timezone).iso,
  };
}

export const bundleOf = (resources, timestamp) => ({
  resourceType: 'Bundle',
  type: 'collection',
  timestamp,
  entry: resources.map((resource) => ({ fullUrl: `urn:uuid:${resource.id}`, resource: pruned(resource) })),
});
