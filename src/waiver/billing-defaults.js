import { billableCodes } from '#domain/waiver/waiver-units.js';

/** The service codes that a visit may be billed under. `terms` are from `termsOf` in `useBillableVisits`. */
export const serviceCodesOf = (terms) => billableCodes(terms?.visit, terms?.program);

/** The values that choosing a visit fills into a waiver note: the visit's service code and its unbilled units. */
export function billingDefaults(terms) {
  const codes = serviceCodesOf(terms);

  return {
    visitId: terms?.visit.id ?? null,
    serviceCode: terms?.visit.serviceCode ?? (codes.length === 1 ? codes[0] : ''),
    units: terms?.left || null,
  };
}
