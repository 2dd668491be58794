import about from '../../locales/en/about.json';
import agency from '../../locales/en/agency.json';
import auth from '../../locales/en/auth.json';
import authorizations from '../../locales/en/authorizations.json';
import behavior from '../../locales/en/behavior.json';
import billing from '../../locales/en/billing.json';
import browser from '../../locales/en/browser.json';
import checklist from '../../locales/en/checklist.json';
import clock from '../../locales/en/clock.json';
import common from '../../locales/en/common.json';
import credentials from '../../locales/en/credentials.json';
import desk from '../../locales/en/desk.json';
import dosing from '../../locales/en/dosing.json';
import drafts from '../../locales/en/drafts.json';
import drugs from '../../locales/en/drugs.json';
import events from '../../locales/en/events.json';
import fields from '../../locales/en/fields.json';
import flags from '../../locales/en/flags.json';
import goals from '../../locales/en/goals.json';
import groups from '../../locales/en/groups.json';
import history from '../../locales/en/history.json';
import home from '../../locales/en/home.json';
import importing from '../../locales/en/import.json';
import medications from '../../locales/en/medications.json';
import missed from '../../locales/en/missed.json';
import myWeek from '../../locales/en/myWeek.json';
import notes from '../../locales/en/notes.json';
import orders from '../../locales/en/orders.json';
import pay from '../../locales/en/pay.json';
import payroll from '../../locales/en/payroll.json';
import places from '../../locales/en/places.json';
import profile from '../../locales/en/profile.json';
import protocols from '../../locales/en/protocols.json';
import readings from '../../locales/en/readings.json';
import reports from '../../locales/en/reports.json';
import review from '../../locales/en/review.json';
import roster from '../../locales/en/roster.json';
import settings from '../../locales/en/settings.json';
import shifts from '../../locales/en/shifts.json';
import signatures from '../../locales/en/signatures.json';
import standing from '../../locales/en/standing.json';
import supplies from '../../locales/en/supplies.json';
import sync from '../../locales/en/sync.json';
import tasks from '../../locales/en/tasks.json';
import team from '../../locales/en/team.json';
import validation from '../../locales/en/validation.json';
import versions from '../../locales/en/versions.json';
import waiver from '../../locales/en/waiver.json';

export const en = {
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
