export const TIMEZONE = 'America/New_York';

export const demoAgency = {
  code: 'MAPLE',
  name: 'Maple Street Home Care',
  onCallPhone: '(614) 555-0142',
  staff: [
    { username: 'dana', name: 'Dana Whitfield', role: 'supervisor' },
    { username: 'maria', name: 'María Delgado', role: 'caregiver', programs: ['personalCare', 'supportedLiving'] },
    { username: 'james', name: 'James Okafor', role: 'caregiver', programs: ['supportedLiving'] },
    { username: 'linh', name: 'Linh Tran', role: 'caregiver', programs: ['supportedLiving'] },
    { username: 'grace', name: 'Grace Mensah', role: 'caregiver', programs: ['supportedLiving'] },
    { username: 'andre', name: 'Andre Wallace', role: 'caregiver', programs: ['supportedLiving'] },
    { username: 'nadia', name: 'Nadia Petrov', role: 'caregiver', programs: ['personalCare', 'supportedLiving'] },
  ],
};

export const emptyAgency = {
  code: 'NEW',
  name: 'Northgate Care Partners',
  showFirstSteps: true,
  staff: [{ username: 'ruth', name: 'Ruth Abernathy', role: 'supervisor' }],
};

/** People whom the sign-in server knows, and who belong to no agency. */
export const outsiders = [
  { username: 'tasha', name: 'Tasha Greene', fhirUser: 'Practitioner/tasha', role: 'new hire, not yet approved' },
  {
    username: 'linh2',
    name: 'Linh Tran',
    fhirUser: 'Practitioner/linh2',
    role: 'a second login, for a supervisor to link',
  },
  { username: 'walter', name: 'Walter Brandt', fhirUser: 'Patient/walter', role: 'a patient, who is refused' },
];

const loginsOf = (code, people) =>
  people.map(({ username, name, role }) => ({ code, username, who: `${name}, ${role}` }));

export const testLogins = [
  ...loginsOf(demoAgency.code, [...demoAgency.staff, ...outsiders]),
  ...loginsOf(emptyAgency.code, emptyAgency.staff),
];
