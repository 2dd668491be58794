// The fields that a spreadsheet's column can be matched to. Each has a label under import:field.

export const CLIENT_COLUMNS = [
  ...['recordNo', 'firstName', 'lastName', 'fullName', 'dob', 'gender', 'program', 'clientStatus'],
  ...['address', 'address2', 'city', 'state', 'zip', 'lat', 'lng'],
  ...['allergies', 'drugAllergies', 'otherAllergies', 'waiverType', 'waiverId', 'waiverStart', 'waiverEnd'],
];

export const MEDICATION_COLUMNS = [
  ...['drugName', 'strength', 'form', 'dose', 'unit', 'route', 'frequency', 'times', 'prn', 'directions'],
  ...['startDate', 'endDate', 'prescriber', 'purpose', 'status'],
];

export const COLUMN_FIELDS = [...CLIENT_COLUMNS, ...MEDICATION_COLUMNS];

/** Whether one of a preview's `tables` has headings, but cannot be read until they are matched. */
export const needsMatching = ({ readable, columns }) => !readable && columns.length > 0;
