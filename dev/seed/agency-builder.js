import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';

import { createAgency } from '#functions/accounts/agencies.js';
import { addMember } from '#functions/accounts/members.js';
import { nextUpdatedAt, withReceipt } from '#functions/accounts/stamps.js';
import { fromFirestore, toFirestore } from '#functions/records/firestore-codec.js';
import { storedRecord } from '#functions/records/stored.js';

import { OAUTH_CLIENT_ID } from '../addresses.js';
import { addLogin } from '../oauth/logins.js';

const WRITES_PER_BATCH = 500;

// Writes an agency straight into the emulator, in the shapes that the server would have stored.
export async function buildAgency({ db, addresses }, settings) {
  const agency = await createAgency(db, { fhirBaseUrl: addresses.fhirBaseUrl, clientId: OAUTH_CLIENT_ID, ...settings });
  const collection = (entity) => db.collection(`agencies/${agency.id}/${entity}`);
  const all = async (entity) => (await collection(entity).get()).docs.map((found) => fromFirestore(found.data()));

  async function assign(clients) {
    for (const member of await all('users')) {
      const hers = clients.filter(({ programIds }) => programIds.some((id) => member.programIds.includes(id)));

      if (hers.length === 0) continue;

      const clientIds = FieldValue.arrayUnion(...hers.map(({ id }) => id));

      await collection('users')
        .doc(member.id)
        .update(withReceipt({ clientIds, updatedAt: nextUpdatedAt(member) }));
    }
  }

  // A record counts as received when it was made, though never in the future, where a phone's cursor would follow it.
  async function addAll(entity, entries) {
    const records = entries.map(({ fields, author, at = Date.now() }) => {
      const receivedAt = Math.min(fields.updatedAt ?? at, Date.now());

      return storedRecord(entity, { receivedAt, ...fields }, { author, at, timezone: agency.timezone });
    });

    for (const some of chunk(records, WRITES_PER_BATCH)) {
      const batch = db.batch();

      for (const record of some) batch.set(collection(entity).doc(record.id), toFirestore(record));
      await batch.commit();
    }

    if (entity === 'clients') await assign(records);

    return records;
  }

  return {
    ...agency,
    collection,
    all,
    addAll,
    add: async (entity, fields, { author, at }) => (await addAll(entity, [{ fields, author, at }]))[0],

    async addMember({ username, name, ...fields }) {
      const fhirUser = `Practitioner/${username}`;
      const member = await addMember(db, { agencyId: agency.id, fhirUser, displayName: name, ...fields });
      const login = await addLogin(addresses, { username, name, fhirUser });

      return { ...member, login: { agencyCode: agency.code, ...login } };
    },
  };
}
