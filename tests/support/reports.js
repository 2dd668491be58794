import { spawnSync } from 'node:child_process';
import Papa from 'papaparse';

export const csvRows = (bytes) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export async function exportAs(agency, request, member = agency.supervisor) {
  const { base64, ...file } = await agency.callAs(member, 'exportReport', request);

  return { ...file, bytes: Buffer.from(base64, 'base64') };
}

/** A PDF's text on one line. `skip` is the test's own, for a computer without Poppler. */
export function wordsIn(bytes, skip) {
  const { error, stdout } = spawnSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8' });

  skip(error?.code === 'ENOENT', 'Reading a PDF needs pdftotext, from Poppler');

  return stdout.replace(/\s+/g, ' ');
}
