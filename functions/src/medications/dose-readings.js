import { findClientRecordsByDay } from '../clients/client-records.js';

/** The present copies of the readings that a dose or a "not given" record went by. */
export async function readReadingsTaken(unit, { clientId, readingsTaken }) {
  const readings = await Promise.all((readingsTaken ?? []).map(({ id }) => unit.get('readings', id)));

  return readings.filter((reading) => reading?.clientId === clientId);
}

/** Works out the flags of the records that went by a reading again, after it is corrected or voided. */
export async function reflagRecordsOfReading(unit, reading, annotate) {
  const { id, clientId, day, pastDays } = reading;

  for (const entity of ['medAdmins', 'omissions'])
    for (const from of new Set([day, ...(pastDays ?? [])]))
      for (const record of await findClientRecordsByDay(unit, entity, { clientId, from, margin: 1 }))
        if (record.readingsTaken?.some((kept) => kept.id === id)) await annotate(unit, entity, record);
}
