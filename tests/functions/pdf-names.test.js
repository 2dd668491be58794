import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';

import { monthOf, monthRange } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { exportAs, wordsIn } from '#tests/support/reports.js';

test("a client's PDFs print Chinese and Korean names", async ({ skip }) => {
  const agency = await newAgency();
  const client = await agency.add('clients', { firstName: '서연', lastName: '김', allergies: ['花生'] });
  const author = await agency.addMember({ name: '陳 美玲' });
  const at = agency.time('12:00', -1);
  const period = monthRange(monthOf(agency.day(-1)));

  await agency.add('visits', {}, { author, at });
  await agency.add('medAdmins', {}, { author, at });
  for (const report of ['medicationRecord', 'auditPacket']) {
    const { name, bytes } = await exportAs(agency, { report, clientId: client.id, ...period });
    const words = wordsIn(bytes, skip);

    if (process.env.SCREENSHOT_DIR) await writeFile(path.join(process.env.SCREENSHOT_DIR, name), bytes);
    expect(name).toContain('_서연-김_');
    for (const phrase of ['서연 김', '陳 美玲']) expect(words).toContain(phrase);
  }
});
