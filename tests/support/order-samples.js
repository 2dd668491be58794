import { withVersion } from '#domain/orders/order-versions.js';

const DAILY_LISINOPRIL = { drugName: 'Lisinopril', dose: 10, unit: 'mg', route: 'oral', times: ['08:00'] };

/** An order of client `c` from 1 June 2026. It is for 10 mg of lisinopril at 08:00, unless `fields` say otherwise. */
export const sampleOrder = (fields, id = 'o') => ({
  id,
  clientId: 'c',
  versions: withVersion(null, { ...DAILY_LISINOPRIL, startDate: '2026-06-01', ...fields }, 0),
});
