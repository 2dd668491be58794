import { contactsInOrder, limitsTreatment, modifiedTextures } from '#domain/about/about.js';
import { dayOf } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { nameAndAddress } from '#domain/clients/places.js';
import { waitingAllergies } from '#domain/handover/waiting-reports.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { codeStatusLines, contactRoleLabel, dietLines, riskLabels } from './about-words.js';
import { sheetMedications } from './sheet-medications.js';

/**
 * What a hospital or an ambulance crew is told of a client, as finished text. The screen and the printed page both show it.
 *
 * @typedef {object} HospitalSheet
 * @property {string} name
 * @property {string} identity Her date of birth, age, gender and record number.
 * @property {{ label: string, lines: string[], danger?: boolean }[]} facts
 * @property {object[]} medications See sheet-medications.js.
 * @property {?string} medicationsNote Says that the list is empty, or why it may be incomplete.
 * @property {{ name: string, role: string, phone: ?string }[]} contacts
 * @property {string} asOf When the sheet was made, and how recent its records are.
 */

function allergyLines(t, client) {
  const waiting = waitingAllergies(client).join('; ');
  const listed = client.allergies?.join('; ');

  if (listed || waiting) return [listed, waiting && t('medications:allergyWaiting', { list: waiting })];

  return [client.allergies ? t('roster:allergies.none') : t('about:notRecorded')];
}

function factsOf({ client, locations }, t) {
  const fact = (field, lines, danger) => ({ label: t(`fields:name.${field}`), lines: lines.filter(Boolean), danger });
  const hasNoAllergy = client.allergies?.length === 0 && waitingAllergies(client).length === 0;

  return [
    fact('codeStatus', codeStatusLines(t, client), limitsTreatment(client)),
    fact('allergies', allergyLines(t, client), !hasNoAllergy),
    fact('risks', [riskLabels(t, client).join('; ')], true),
    fact('diet', dietLines(t, client), modifiedTextures(client).length > 0),
    fact('diagnoses', [client.diagnoses?.join('; ')]),
    ...['preferredName', 'spokenLanguage', 'communication', 'mobility'].map((field) => fact(field, [client[field]])),
    fact('address', locations.filter(({ address }) => address).map(nameAndAddress)),
  ].filter(({ lines }) => lines.length > 0);
}

function medicationsNote({ mustUpdate, complete }, medications, t) {
  if (mustUpdate) return t('about:sheet.mustUpdate');
  if (!complete) return t('about:sheet.incomplete');

  return medications.length === 0 ? t('about:sheet.noOrders') : null;
}

/**
 * @param {object} records The `client` with her `locations`, `orders`, `holds` and dose `entries`, and the `agency`.
 * @param {boolean} records.complete Whether the phone has all of her orders and latest doses.
 * @param {number} records.syncedAt When the phone last heard from the server: Infinity while it listens, and 0 for never.
 * @param {boolean} records.mustUpdate Whether this app is too old to read the agency's orders.
 * @returns {HospitalSheet}
 */
export function hospitalSheet(records, t, format) {
  const { client, agency, now, syncedAt, mustUpdate } = records;
  const { timezone } = agency;
  const medications = mustUpdate ? [] : sheetMedications({ ...records, timezone }, t, format);
  // An imported gender may be any text.
  const gender = ['female', 'male', 'other'].includes(client.gender)
    ? t(`fields:value.${client.gender}`)
    : client.gender;

  return {
    name: fullName(client),
    identity: joinWithDots([
      t('about:sheet.born', { date: format.date(client.dob), age: format.age(client.dob, dayOf(now, timezone)) }),
      gender,
      `${t('fields:name.recordNo')} ${client.recordNo}`,
    ]),
    facts: factsOf(records, t),
    medications,
    medicationsNote: medicationsNote(records, medications, t),
    contacts: [
      ...contactsInOrder(client).map((one) => ({ name: one.name, role: contactRoleLabel(t, one), phone: one.phone })),
      { name: agency.name, role: t('about:sheet.agency'), phone: agency.onCallPhone },
    ],
    asOf: t('about:sheet.asOf', {
      now: format.dateTime(now),
      synced: format.dateTime(Math.min(syncedAt, now) || null),
    }),
  };
}
