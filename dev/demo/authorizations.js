import { addDays } from '#domain/calendar/days.js';

// Eleanor's units will last. Walter's run out before the authorization ends, and his last one is kept. Mei has a weekly limit.
// `days` are counted from today.
const AUTHORIZATIONS = [
  {
    clientId: 'eleanor',
    authorizationNo: 'PA-204817',
    serviceCode: 'T1019',
    modifiers: ['U1'],
    days: [-38, 142],
    totalUnits: 2400,
  },
  {
    clientId: 'walter',
    authorizationNo: 'PA-188342',
    serviceCode: 'S5130',
    days: [-120, -31],
    totalUnits: 900,
    usedElsewhere: 730,
  },
  { clientId: 'walter', authorizationNo: 'PA-209553', serviceCode: 'S5130', days: [-30, 60], totalUnits: 480 },
  {
    clientId: 'mei',
    authorizationNo: 'BH-7730915',
    serviceCode: 'T1019',
    days: [-60, 120],
    weeklyUnits: 68,
    payer: 'Scioto Health Plan',
  },
  { clientId: 'jose', authorizationNo: 'DD-55012', serviceCode: 'T2017', days: [-45, 135], totalUnits: 18_000 },
  { clientId: 'aaliyah', authorizationNo: 'DD-55047', serviceCode: 'T2017', days: [-45, 135], totalUnits: 18_000 },
];

const GROUP_HOME = {
  code: 'T2017',
  unitLength: 'quarterHour',
  roundedPer: 'visit',
  groupModifiers: [
    { size: 2, modifier: 'UN' },
    { size: 3, modifier: 'UP' },
  ],
};

export async function addAuthorizations({ agency, members, today, time }) {
  const made = { author: members.dana, at: time(30, '09:30') };

  await agency.edit('programs', { id: 'supportedLiving' }, { serviceRules: [GROUP_HOME] }, made);
  for (const { days, ...fields } of AUTHORIZATIONS) {
    const [firstDay, lastDay] = days.map((count) => addDays(today, count));

    await agency.add('authorizations', { payer: 'Ohio Medicaid', modifiers: [], firstDay, lastDay, ...fields }, made);
  }
}
