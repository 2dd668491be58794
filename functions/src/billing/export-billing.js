import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { isClean, isRebilling } from '../../../domain/billing/exported-lines.js';
import { dayOf } from '../../../domain/calendar/days.js';
import { logFailure } from '../log-failure.js';
import { audit } from '../records/audit.js';
import { inUnit } from '../records/unit-of-work.js';
import { catchUp } from './catch-up.js';
import { removeExported } from './client-results.js';
import { linesFile } from './layouts.js';
import { billingError, find, findPending, linesOfFileDays, pack, stateIn, unpack } from './stored.js';

const MOST_LINES = 100_000;

const nameOf = ({ kind, fileNo, from, to }) => `${kind}-${fileNo}_${from}_${to}`;

const auditFile = (unit, actor, { id, name, lineCount, units }, action = 'export') =>
  audit(unit, { actor, action, entity: 'billingFiles', recordId: id, after: { fileName: name, lineCount, units } });

// The clients who have a line that is due, each with those lines as `sent` and her others as `unsent`.
async function readClients(context, isDue) {
  const clients = (await findPending(context, ['id', 'lines'])).map(({ id, lines }) => {
    const [sent, unsent] = partition(unpack(lines), isDue);

    return { id, lines, sent, unsent };
  });

  return clients.filter(({ sent }) => sent.length > 0);
}

/**
 * Makes a file of clean lines and records them as exported, in one transaction. A 'billing' file has the new lines up to the
 * day `to`, which must be over, and a 'rebilling' file all the others. `lastFileNo` is the last file that the supervisor knew
 * of. Any later one refuses this, be it a colleague's or her own whose answer was lost.
 */
export async function exportBilling(context, { kind, to, lastFileNo }) {
  const { database, agency, user, clock } = context;

  if (kind === 'billing' && !(to < dayOf(clock(), agency.timezone))) throw billingError('notOver');
  if ((await catchUp(context, { afresh: true })) !== lastFileNo) throw billingError('crossed');

  const belongs = (line) => (kind === 'rebilling' ? isRebilling(line) : !isRebilling(line) && line.day <= to);
  const clients = await readClients(context, (line) => isClean(line) && belongs(line));
  const lines = clients.flatMap(({ sent }) => sent);
  const fileNo = lastFileNo + 1;
  const days = map(lines, 'day');
  const file = { id: String(fileNo), fileNo, kind, from: min(days), to: max(days) };
  const name = nameOf(file);

  if (lines.length > MOST_LINES) throw billingError('tooMany');

  const fileDays = Object.entries(groupBy(lines, 'day')).map(([day, own]) => ({
    ...{ id: `${fileNo}_${day}`, fileNo, day },
    clientIds: uniq(map(own, 'clientId')),
    packed: pack(own),
  }));

  await inUnit(database, { agency, now: clock() }, async (unit) => {
    const state = await stateIn(unit);
    const made = { ...file, name, lineCount: lines.length, units: sumBy(lines, 'units') };

    if (state.lastFileNo !== lastFileNo) throw billingError('crossed');
    if (lines.length === 0) throw billingError('nothing');

    for (const fileDay of fileDays) unit.put('billingFileDays', fileDay);
    unit.put('billingFiles', { ...made, createdAt: unit.now, authorName: user.displayName });
    unit.put('billingState', { ...state, lastFileNo: fileNo, totalledAt: 0 });
    auditFile(unit, user, made);
  });
  // The file is made by now, so a failure here must not keep it from the supervisor.
  if (kind === 'billing') await removeExported(context, fileNo, clients).catch(logFailure);

  return linesFile(kind, name, lines);
}

/** An earlier file as it was made, for when it was lost. */
export async function copyBillingFile(context, { fileNo }) {
  const { database, agency, user, clock } = context;
  const fileDays = await find(context, 'billingFileDays', [['fileNo', '==', fileNo]]);

  return inUnit(database, { agency, now: clock() }, async (unit) => {
    const file = await unit.get('billingFiles', String(fileNo));

    if (!file) throw billingError('nothing');
    auditFile(unit, user, file, 'exportAgain');

    return linesFile(file.kind, file.name, linesOfFileDays(fileDays));
  });
}

// A visit without time that counts is in no line, so it is listed by itself.
const lineOfFinding = ({ problems, workerName, visitId, ...finding }) => ({
  ...finding,
  ...{ heldBy: problems, modifiers: [], workerNames: [workerName], visitIds: [visitId] },
});

/** The lines that are kept out of the other files, with the reasons. This file marks nothing as exported. */
export async function exportHeldLines(context) {
  const { database, agency, user, clock } = context;

  await catchUp(context);

  const pending = await findPending(context, ['lines', 'summary']);
  const now = clock();
  const lines = pending.flatMap((client) => [
    ...unpack(client.lines).filter((line) => !isClean(line)),
    ...unpack(client.summary)
      .findings.filter(({ units, listedAt }) => units === null && listedAt <= now)
      .map(lineOfFinding),
  ]);
  const name = `held-lines_${dayOf(now, agency.timezone)}`;

  await inUnit(database, { agency, now }, (unit) =>
    auditFile(unit, user, { id: 'held', name, lineCount: lines.length, units: sumBy(lines, 'units') ?? 0 }),
  );

  return linesFile('held', name, lines);
}
