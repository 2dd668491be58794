import auth from './en/auth.json';
import behavior from './en/behavior.json';
import checklist from './en/checklist.json';
import clock from './en/clock.json';
import common from './en/common.json';
import drafts from './en/drafts.json';
import drugs from './en/drugs.json';
import fields from './en/fields.json';
import flags from './en/flags.json';
import goals from './en/goals.json';
import history from './en/history.json';
import home from './en/home.json';
import importing from './en/import.json';
import medications from './en/medications.json';
import notes from './en/notes.json';
import orders from './en/orders.json';
import profile from './en/profile.json';
import reports from './en/reports.json';
import review from './en/review.json';
import roster from './en/roster.json';
import settings from './en/settings.json';
import standing from './en/standing.json';
import sync from './en/sync.json';
import team from './en/team.json';
import validation from './en/validation.json';
import waiver from './en/waiver.json';

export const en = {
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
