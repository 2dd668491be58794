import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { earlierWaivers } from '../../../../domain/clients/past-set-up.js';
import { aboutResources, patientAbout } from './about.js';
import { hl7Concept } from './bundle.js';

const GENDERS = ['female', 'male', 'unknown'];
const NO_KNOWN_ALLERGY = {
  coding: [{ system: 'http://snomed.info/sct', code: '716186003' }],
  text: 'No known allergy',
};

export function clientResources({ agency, client }, writer) {
  const { resource, subject, organization } = writer;
  const { allergies } = client;
  const waivers = [
    client,
    ...earlierWaivers(client).map((waiver, index) => ({ ...waiver, id: `${client.id}/${index}` })),
  ];
  const gender = client.gender?.toLowerCase();
  // Allergies that were never recorded give no resource, since that is not the same as having none.
  const substances = allergies?.length === 0 ? [NO_KNOWN_ALLERGY] : uniq(allergies).map((text) => ({ text }));

  return [
    resource('Patient', client.id, {
      identifier: [{ type: hl7Concept('v2-0203', 'MR'), value: client.recordNo, assigner: organization }],
      active: !client.archived,
      name: [
        { family: client.lastName, given: [client.firstName] },
        client.preferredName && { use: 'nickname', text: client.preferredName },
      ],
      gender: gender && (GENDERS.includes(gender) ? gender : 'other'),
      birthDate: client.dob,
      managingOrganization: organization,
      ...patientAbout(client, writer),
    }),
    resource('Organization', agency.id, { name: agency.name }),
    ...substances.map((code) =>
      resource('AllergyIntolerance', `${client.id}/${code.text}`, {
        clinicalStatus: hl7Concept('allergyintolerance-clinical', 'active'),
        code,
        patient: subject,
      }),
    ),
    ...aboutResources(client, writer),
    ...waivers.map(
      ({ id, waiverType, waiverId, waiverStart, waiverEnd }) =>
        (waiverType || waiverId) &&
        resource('Coverage', id, {
          status: 'active',
          type: { text: waiverType },
          subscriberId: waiverId,
          beneficiary: subject,
          period: { start: waiverStart, end: waiverEnd },
          payor: [{ display: waiverType || 'Waiver program' }],
        }),
    ),
  ].filter(Boolean);
}

export const authorResources = (records, { resource }) =>
  uniqBy(records, 'userId').map(({ userId, authorName }) =>
    resource('Practitioner', userId, { name: [{ text: authorName }] }),
  );
