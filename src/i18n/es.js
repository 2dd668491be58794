import about from '../../locales/es/about.json';
import agency from '../../locales/es/agency.json';
import auth from '../../locales/es/auth.json';
import authorizations from '../../locales/es/authorizations.json';
import behavior from '../../locales/es/behavior.json';
import billing from '../../locales/es/billing.json';
import browser from '../../locales/es/browser.json';
import checklist from '../../locales/es/checklist.json';
import clock from '../../locales/es/clock.json';
import common from '../../locales/es/common.json';
import credentials from '../../locales/es/credentials.json';
import desk from '../../locales/es/desk.json';
import dosing from '../../locales/es/dosing.json';
import drafts from '../../locales/es/drafts.json';
import drugs from '../../locales/es/drugs.json';
import events from '../../locales/es/events.json';
import fields from '../../locales/es/fields.json';
import flags from '../../locales/es/flags.json';
import goals from '../../locales/es/goals.json';
import groups from '../../locales/es/groups.json';
import history from '../../locales/es/history.json';
import home from '../../locales/es/home.json';
import importing from '../../locales/es/import.json';
import medications from '../../locales/es/medications.json';
import missed from '../../locales/es/missed.json';
import myWeek from '../../locales/es/myWeek.json';
import notes from '../../locales/es/notes.json';
import orders from '../../locales/es/orders.json';
import pay from '../../locales/es/pay.json';
import payroll from '../../locales/es/payroll.json';
import places from '../../locales/es/places.json';
import profile from '../../locales/es/profile.json';
import protocols from '../../locales/es/protocols.json';
import readings from '../../locales/es/readings.json';
import reports from '../../locales/es/reports.json';
import review from '../../locales/es/review.json';
import roster from '../../locales/es/roster.json';
import settings from '../../locales/es/settings.json';
import shifts from '../../locales/es/shifts.json';
import signatures from '../../locales/es/signatures.json';
import standing from '../../locales/es/standing.json';
import supplies from '../../locales/es/supplies.json';
import sync from '../../locales/es/sync.json';
import tasks from '../../locales/es/tasks.json';
import team from '../../locales/es/team.json';
import validation from '../../locales/es/validation.json';
import versions from '../../locales/es/versions.json';
import waiver from '../../locales/es/waiver.json';

export const es = {
  about,
  agency,
  auth,
  authorizations,
  behavior,
  billing,
  browser,
  checklist,
  clock,
  common,
  credentials,
  desk,
  dosing,
  drafts,
  drugs,
  events,
  fields,
  flags,
  goals,
  groups,
  history,
  home,
  import: importing,
  medications,
  missed,
  myWeek,
  notes,
  orders,
  pay,
  payroll,
  places,
  profile,
  protocols,
  readings,
  reports,
  review,
  roster,
  settings,
  shifts,
  signatures,
  standing,
  supplies,
  sync,
  tasks,
  team,
  validation,
  versions,
  waiver,
};
