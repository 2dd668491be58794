import auth from './es/auth.json';
import behavior from './es/behavior.json';
import checklist from './es/checklist.json';
import clock from './es/clock.json';
import common from './es/common.json';
import drafts from './es/drafts.json';
import drugs from './es/drugs.json';
import fields from './es/fields.json';
import flags from './es/flags.json';
import goals from './es/goals.json';
import history from './es/history.json';
import home from './es/home.json';
import importing from './es/import.json';
import medications from './es/medications.json';
import notes from './es/notes.json';
import orders from './es/orders.json';
import profile from './es/profile.json';
import reports from './es/reports.json';
import review from './es/review.json';
import roster from './es/roster.json';
import settings from './es/settings.json';
import standing from './es/standing.json';
import sync from './es/sync.json';
import team from './es/team.json';
import validation from './es/validation.json';
import waiver from './es/waiver.json';

export const es = {
  auth,
  behavior,
  checklist,
  clock,
  common,
  drafts,
  drugs,
  fields,
  flags,
  goals,
  history,
  home,
  import: importing,
  medications,
  notes,
  orders,
  profile,
  reports,
  review,
  roster,
  settings,
  standing,
  sync,
  team,
  validation,
  waiver,
};
