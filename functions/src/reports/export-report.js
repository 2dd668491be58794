import { reportRequestSchema } from '../../../domain/reports/reports.js';
import { memberCallable } from '../callable.js';
import { audit } from '../records/audit.js';
import { inUnit } from '../records/unit-of-work.js';
import { makeReport } from './make-report.js';

// A report at the limits takes about a gigabyte and keeps a core busy, so an instance makes one at a time.
export const exportReport = memberCallable(
  { supervisor: true, schema: reportRequestSchema, options: { memory: '2GiB', concurrency: 1, timeoutSeconds: 300 } },
  async ({ db, database, agency, user, now, data }) => {
    const { report, from, to, clientId } = data;
    const { bytes, ...file } = await makeReport(data, { db, agency, user, now });

    // No file leaves before its audit entry is stored. A report can take minutes, so the entry gets a new time.
    await inUnit(database, { agency, now: Date.now() }, (unit) =>
      audit(unit, {
        actor: user,
        action: 'export',
        entity: 'reports',
        recordId: report,
        clientId,
        after: { report, from, to },
      }),
    );

    return { ...file, base64: bytes.toString('base64') };
  },
);
