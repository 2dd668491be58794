import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { contactsInOrder } from '../../../../domain/about/about.js';
import { choiceTitle, joinNonEmpty } from '../format.js';
import { hl7Concept } from './bundle.js';

// A client's About in FHIR. How to get in is left out, since it may have a door code.

const ROLE_CODES = { guardian: 'GUARD', family: 'FAMMEMB' };
const PROVIDER_TYPES = { doctor: 'Practitioner', pharmacy: 'Organization' };

const telecomOf = ({ phone }) => phone && [{ system: 'phone', value: phone }];
const textOf = (choice) => choice && { text: choiceTitle(choice) };
const keyOf = (client, { name, phone, note }) => JSON.stringify([client.id, name, phone, note]);
const providersOf = (client) =>
  uniqBy(
    contactsInOrder(client).filter(({ role }) => role in PROVIDER_TYPES),
    (contact) => contact.role + keyOf(client, contact),
  );

/** The fields that About adds to a client's Patient, beside her preferred name. */
export const patientAbout = (client, { link }) => ({
  communication: [{ language: { text: client.spokenLanguage } }],
  contact: contactsInOrder(client)
    .filter(({ role }) => role !== 'doctor')
    .map((contact) => ({
      relationship: [
        {
          ...(ROLE_CODES[contact.role] && hl7Concept('v3-RoleCode', ROLE_CODES[contact.role])),
          text: joinNonEmpty([choiceTitle(contact.role), contact.note]),
        },
      ],
      ...(contact.role === 'pharmacy'
        ? { organization: link('Organization', keyOf(client, contact), contact.name) }
        : { name: { text: contact.name } }),
      telecom: telecomOf(contact),
    })),
  generalPractitioner: providersOf(client)
    .filter(({ role }) => role === 'doctor')
    .map((doctor) => link('Practitioner', keyOf(client, doctor), joinNonEmpty([doctor.name, doctor.note]))),
});

/** The resources for a client's doctors, pharmacies, diagnoses, risks, code status, diet, mobility and communication. */
export function aboutResources(client, { resource, subject, time }) {
  const { id, codeStatus, codeStatusNote, diet, foodTexture, drinkThickness } = client;
  const flag = (key, category, text) =>
    resource('Flag', `${id}/${key}`, {
      status: 'active',
      category: [hl7Concept('flag-category', category)],
      code: { text },
      subject,
    });
  const observation = (text, valueString) =>
    valueString && resource('Observation', `${id}/${text}`, { status: 'final', code: { text }, subject, valueString });
  const risks = uniq([...(client.risks ?? []).map(choiceTitle), ...(client.otherRisks ?? [])]);

  return [
    ...providersOf(client).map((contact) =>
      resource(PROVIDER_TYPES[contact.role], keyOf(client, contact), {
        name: contact.role === 'doctor' ? [{ text: contact.name }] : contact.name,
        telecom: telecomOf(contact),
      }),
    ),
    ...uniq(client.diagnoses).map((text) =>
      resource('Condition', `${id}/${text}`, {
        clinicalStatus: hl7Concept('condition-clinical', 'active'),
        category: [hl7Concept('condition-category', 'problem-list-item')],
        code: { text },
        subject,
      }),
    ),
    ...risks.map((risk) => flag(`risk/${risk}`, 'safety', `Risk: ${risk}`)),
    codeStatus &&
      flag(
        'codeStatus',
        'advance-directive',
        joinNonEmpty([`Code status: ${choiceTitle(codeStatus)}`, codeStatusNote]),
      ),
    (diet || foodTexture || drinkThickness) &&
      resource('NutritionOrder', id, {
        status: 'active',
        intent: 'plan',
        patient: subject,
        dateTime: time(client.aboutChanges?.dietChanged ?? client.createdAt),
        oralDiet: {
          texture: [{ modifier: textOf(foodTexture) }],
          fluidConsistencyType: [textOf(drinkThickness)],
          instruction: diet,
        },
      }),
    observation('Mobility', client.mobility),
    observation('Communication', client.communication),
  ].filter(Boolean);
}
