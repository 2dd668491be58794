import { demoAbout } from '#dev/demo/about.js';
import { hospitalSheet } from '#src/about/hospital-sheet.js';
import { sheetPage } from '#src/about/sheet-page.js';
import { formatFor } from '#src/i18n/format.js';
import { i18n } from '#src/i18n/i18n.js';

export const SHEET_TIME = Date.UTC(2026, 5, 10, 16);

const t = i18n.getFixedT('en');
const agency = { name: 'Maple Street Care', timezone: 'America/New_York', onCallPhone: '(614) 555-0142' };
const eleanor = { id: 'c', firstName: 'Eleanor', lastName: 'Vance', dob: '1941-03-18', recordNo: 'MS-1042' };

/** The hospital sheet of a client with a full About, at noon on 10 June 2026 in New York. */
export const sampleSheet = ({ client, ...records } = {}) =>
  hospitalSheet(
    {
      ...{ agency, orders: [], holds: [], entries: [], complete: true, now: SHEET_TIME, syncedAt: SHEET_TIME },
      client: { ...eleanor, allergies: ['Penicillin'], ...demoAbout.eleanor, ...client },
      locations: [{ label: 'Home', address: '218 Alder Court, Columbus, OH' }],
      ...records,
    },
    t,
    formatFor('en', agency.timezone),
  );

export const samplePage = (records) => sheetPage(sampleSheet(records), t);
