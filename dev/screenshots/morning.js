import { addDays, dayOf, instantOf, MINUTE, weekdayOf } from '#domain/calendar/days.js';
import { routes } from '#src/navigation/routes.js';

import { TIMEZONE } from '../seed/people.js';
import { demoClients } from '../seed/roster.js';

// María works from Monday to Friday, and from Tuesday on she has hours this week and doses that she can still edit.
const WEEKDAYS = [2, 3, 4, 5];
const FIRST_SHIFT = '07:45';

/** When the tour takes place, so that its pictures are alike at any hour: the start of María's latest such working day. */
export function latestMorning(now) {
  let day = dayOf(now, TIMEZONE);

  while (!WEEKDAYS.includes(weekdayOf(day)) || instantOf(day, FIRST_SHIFT, TIMEZONE) > now) day = addDays(day, -1);

  return instantOf(day, FIRST_SHIFT, TIMEZONE);
}

/** Keeps a browser from asking the server to look for missed doses and shifts. By its real clock, all since that morning are missed. */
export const skipSweeps = (context) =>
  context.route('**/sweepMissedDoses', (route) => route.fulfill({ json: { result: null } }));

const onTab = (name, picture, steps) => ({ name, within: routes.tabs, picture, steps });
const onHome = (picture, steps) => onTab(routes.home, picture, steps);

async function tap(phone, ...labels) {
  for (const label of labels) {
    await phone.tap(label);
    await phone.advance(2000);
  }
}

// Waits for the punch to be saved, and then for its message to go.
async function punch(phone, button, nextButton) {
  await phone.tap(button);
  await phone.control(nextButton).waitFor();
  await phone.advance(MINUTE);
}

/** The tour's last stops, in order: María's first visit of that morning, and her arrival at the second. */
export const morningStops = [
  onHome('morning-home', (phone, label) => punch(phone, label('clock:clockIn'), label('clock:clockOut'))),
  onTab(routes.clock, 'morning-clock'),
  onHome('morning-about', (phone, label) => tap(phone, label('about:title'))),
  onHome('morning-tasks', async (phone, label) => {
    await tap(phone, label('tasks:all'));
    await phone.control(label('fields:value.done')).first().click();
  }),
  onHome('morning-readings', (phone, label) => tap(phone, label('readings:title'))),
  onHome('morning-emergency', (phone, label) => tap(phone, label('events:emergency'))),
  onTab(routes.round, 'morning-round'),
  onTab(routes.round, 'morning-dose', (phone) => tap(phone, 'Lisinopril')),
  onTab(routes.round, 'morning-offline', async (phone, label) => {
    await phone.set({ airplane: true });
    await tap(phone, 'Lisinopril', label('medications:status.given'));
    await phone.advance(MINUTE);
    await tap(phone, 'Lisinopril');
  }),
  onHome('morning-waiver-note', async (phone, label) => {
    await phone.advance(170 * MINUTE);
    await tap(phone, label('clock:stillToRecord.waiverNote'));
  }),
  onHome('morning-clock-out', (phone, label) => tap(phone, label('clock:clockOut'))),
  onHome('morning-ended', (phone, label) => punch(phone, label('clock:out.now'), label('clock:clockIn'))),
  onHome('morning-signature', (phone, label) => tap(phone, label('signatures:question.ask'))),
  onTab(routes.clock, 'morning-travel', async (phone, label) => {
    const [{ lat, lng }] = demoClients.find(({ key }) => key === 'walter').locations;

    await phone.advance(40 * MINUTE);
    await phone.set({ position: { lat, lng } });
    await punch(phone, label('clock:clockIn'), label('clock:clockOut'));
  }),
];
