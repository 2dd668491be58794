import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import { DEFAULT_CONTROLS } from '#dev/stand-ins/controls.js';
import { dayOf, HOUR, WEEKDAYS } from '#domain/calendar/days.js';

/** The default position of both a test's phone and a client's location. */
export const HOME = DEFAULT_CONTROLS.position;

const ORDER_FIELDS = ['id', 'clientId', 'versions', 'source', 'linkedOrderIds', 'archived', 'deleted'];

export const FIRST_VERSION = {
  effectiveFrom: Date.UTC(2020, 0),
  startDate: '2020-01-01',
  drugName: 'Lisinopril',
  dose: 10,
  unit: 'mg',
  route: 'oral',
  times: ['08:00'],
  prn: false,
};

// Each entry completes the fields that a test gave. `parent(entity, match)` is the newest such record that the test has
// added, or a new one.
export const defaults = {
  programs: (fields) => ({ name: 'Personal Care', serviceCodes: ['T1019'], ...fields }),

  clients: async (fields, { parent, serial }) => ({
    firstName: 'Eleanor',
    lastName: 'Vance',
    dob: '1941-03-18',
    recordNo: `R-${1000 + serial}`,
    allergies: [],
    programIds: fields.programIds ?? [(await parent('programs')).id],
    ...fields,
  }),

  locations: (fields) => ({ label: 'Home', address: '218 Alder Court', ...HOME, ...fields }),

  // The fields of the first version may be given directly, as in { drugName, times }.
  medOrders: (fields) => ({
    versions: [{ ...FIRST_VERSION, ...(fields.prn && { times: [] }), ...omit(fields, ORDER_FIELDS) }],
    ...pick(fields, ORDER_FIELDS),
  }),

  // Present for the whole of the newest visit, under the client's first program.
  async attendances(fields, { parent }) {
    const visit = await parent('visits', fields.visitId ? { id: fields.visitId } : {});
    const client = await parent('clients', { id: fields.clientId });
    const place = await parent('locations', { clientId: client.id });

    return {
      ...{ visitId: visit.id, day: visit.day, clientName: `${client.firstName} ${client.lastName}` },
      ...{ programId: client.programIds[0], locationId: place.id, serviceCode: visit.serviceCode },
      stays: [{ from: null, to: null }],
      ...fields,
    };
  },

  // Given as ordered, outside any slot unless a slotId and scheduledAt are passed.
  async medAdmins(fields, { parent, at }) {
    const order = await parent('medOrders', fields.orderId ? { id: fields.orderId } : { clientId: fields.clientId });
    const { drugName, dose, unit, route } = order.versions.at(-1);
    const outcome = fields.status === 'refused' ? { refusalReason: 'Felt sick' } : { doseGiven: dose, unit, route };

    return {
      orderId: order.id,
      drugName,
      status: 'given',
      givenAt: at,
      ...outcome,
      ...fields,
      clientId: order.clientId,
    };
  },

  // An open pattern from 9:00 to 13:00 every day from the day of `at`. A change, which has a `patternId`, is taken as given.
  async shiftPlans(fields, { parent, at, timezone }) {
    if (fields.patternId) return fields;

    const client = await parent('clients', { id: fields.clientId });
    const place = await parent('locations', fields.locationId ? { id: fields.locationId } : { clientId: client.id });

    return {
      ...{ programId: client.programIds[0], locationId: place.id },
      ...{ startDate: dayOf(at, timezone), weekdays: WEEKDAYS, start: '09:00', end: '13:00' },
      ...fields,
    };
  },

  // Closed and an hour long unless the status is 'open'.
  async visits(fields, { parent, at, timezone }) {
    const client = await parent('clients', { id: fields.clientId });
    const place = await parent('locations', fields.locationId ? { id: fields.locationId } : { clientId: client.id });
    const isOpen = fields.status === 'open';
    const inAt = fields.inAt ?? (isOpen ? at : (fields.outAt ?? at) - HOUR);
    const outAt = fields.outAt ?? inAt + HOUR;

    return {
      clientName: `${client.firstName} ${client.lastName}`,
      programId: client.programIds[0],
      locationId: place.id,
      status: 'closed',
      day: dayOf(inAt, timezone),
      ...{ createdAt: inAt, updatedAt: inAt, inAt, inLat: place.lat, inLng: place.lng, inAccM: 10 },
      ...(!isOpen && { updatedAt: outAt, outAt, outLat: place.lat, outLng: place.lng, outAccM: 10 }),
      ...fields,
    };
  },
};
