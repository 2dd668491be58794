import map from 'lodash/map.js';

import { addDays, MINUTE } from '#domain/calendar/days.js';
import { exportBilling } from '#functions/billing/export-billing.js';
import { settleVisit } from '#functions/billing/settle-visit.js';
import { viewBilling } from '#functions/billing/view-billing.js';
import { csvRows } from '#tests/support/reports.js';

import { clockOut } from './samples.js';
import { workingDay } from './working-day.js';

/** A working day at an agency that bills from 90 days back and requires waiver notes, with a supervisor's actions as `office`. */
export async function billingDay() {
  const day = await workingDay();
  const { world } = day;
  let billing = { from: addDays(day.day, -90), needsNotes: true };

  const setBilling = (changes) => {
    billing = { ...billing, ...changes };
  };
  const context = (more) => ({
    ...{ database: world.server.database, agency: { ...world.server.agency, billing } },
    ...{ user: world.staff.dana, clock: world.time.now, ...more },
  });

  // The wait outlasts the minutes that are read twice, so that only a change itself makes the server look again.
  async function view() {
    await world.time.pass(6 * MINUTE);

    return viewBilling(context());
  }

  const setClient = (changes) => day.supervise('clients', { id: 'eleanor' }, changes);
  const setProgram = (changes) => day.supervise('programs', { id: 'north' }, changes);
  const setCredentials = (credentials) =>
    world.transact(async (unit) => unit.put('users', { ...(await unit.get('users', day.maria.userId)), credentials }));
  const authorize = (fields) => day.create('authorizations', fields, day.dana);
  const addNote = ({ id, day: on }, units) => day.create('waiverNotes', { visitId: id, day: on, units });
  const problems = async () => map((await view()).findings, 'problems');
  const refusal = (reason) => ({ details: { reason } });
  const rowsOf = (file, ...columns) => csvRows(file.bytes).map((row) => columns.map((column) => row[column]).join(' '));
  const request = ({ lastFileNo }, kind = 'billing') => ({ kind, to: day.day, lastFileNo });
  const exportFile = async (kind) => exportBilling(context(), request(await view(), kind));
  const billed = async () => rowsOf(await exportFile(), 'Date of service', 'Units');
  const rebilled = async (...columns) => rowsOf(await exportFile('rebilling'), 'Action', ...columns, 'Units');
  const settle = (finding, outcome) => settleVisit(context(), { ...finding, outcome, reason: 'She has left us' });
  const undoFirst = async () => {
    const [settlement] = await world.all('billingSettlements');

    await settle({ ...settlement, problems: [], settledAt: settlement.at }, null);
  };
  const settleFirst = async (outcome) => settle((await view()).findings[0], outcome);

  // A visit that reaches the server as it ends, so that an old one has no flag for arriving late.
  async function work(from, to, days = 0, fields = {}) {
    const [inAt, outAt] = [day.at(from, days), day.at(to, days)];
    const visit = await day.create('visits', {
      ...{ serviceCode: 'T1019', inAt, createdAt: inAt, day: addDays(day.day, days), ...clockOut(outAt), ...fields },
    });

    if (visit.flags?.includes('latePunch')) await day.decide('latePunch', 'acknowledge');

    return visit;
  }

  await setProgram({ serviceCodes: ['T1019'] });
  await setClient({ waiverType: null, waiverId: null });
  await view();

  const office = {
    context,
    view,
    setClient,
    setProgram,
    setCredentials,
    authorize,
    addNote,
    problems,
    refusal,
    rowsOf,
    request,
    exportFile,
    billed,
    rebilled,
    settle,
    undoFirst,
    settleFirst,
    work,
    setBilling,
  };

  return { day, world, office };
}
