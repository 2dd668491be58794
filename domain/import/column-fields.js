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

export const UNIT_COLUMNS = ['totalUnits', 'weeklyUnits', 'units'];

export const AUTHORIZATION_COLUMNS = [
  ...['payer', 'authorizationNo', 'serviceCode', 'modifiers', 'firstDay', 'lastDay'],
  ...[...UNIT_COLUMNS, 'unitsPer', 'authorizationStatus'],
];

export const COLUMN_FIELDS = [...CLIENT_COLUMNS, ...MEDICATION_COLUMNS, ...AUTHORIZATION_COLUMNS];

/** Whether a file cannot be read until the headings of this one of a preview's `tables` are matched. */
export const needsMatching = ({ readable, optional, columns }) => !readable && !optional && columns.length > 0;
