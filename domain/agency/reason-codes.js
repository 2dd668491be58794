import { z } from 'zod';

import { name } from '../records/fields.js';

export const MOST_REASON_CODES = 100;

/**
 * One of the agency's codes for a time correction or a missed visit, which its payer usually sets. A record keeps both parts, so
 * it reads the same after the agency has changed its list.
 *
 * @typedef {{ code: string, name: string }} ReasonCode
 */
export const reasonCode = z.object({ code: name.max(20, 'validation:tooLong'), name });

export const reasonCodeList = z
  .array(reasonCode)
  .min(1)
  .max(MOST_REASON_CODES)
  .refine((list) => new Set(list.map(({ code }) => code.toLowerCase())).size === list.length);

/** The fields of records and settings that hold a ReasonCode or a list of them. */
export const REASON_CODE_FIELDS = ['reasonCode', 'correctionCode', 'correctionCodes', 'missedVisitCodes'];

export const reasonCodeText = (value) => (value ? `${value.code}: ${value.name}` : null);

export const reasonCodesText = (list) => (list ?? []).map(reasonCodeText).join('\n');

// A code ends at a separator. A plain space ends only one that has a digit or is in capitals, or "Forgot to clock in" would
// get the code "Forgot".
const SEPARATED = /^"?([^\s",:;=|]+)"?(?: *[\t,:;=|]| +[-–—] )\s*(.+)$/;
const SPACED = /^(\S*\d\S*?|[A-Z]{2,})[.)]?\s+(.+)$/;
// A dash without spaces on both sides ends a code only before a word, since "110-A" is a code.
const DASHED = /^([A-Za-z]*\d+) ?[-–—](?: |(?=[A-Za-z][a-zà-ÿ]|[A-Z]{4}))(.+)$/;
// A first line with a digit, such as "Code 100: Late", is not dropped unread as a heading.
const HEADING = /^"?((reason )?code|c[oó]digo)\b\D*$/i;

function readLine(line) {
  const [, code, words] = DASHED.exec(line) ?? SEPARATED.exec(line) ?? SPACED.exec(line) ?? [];

  return reasonCode.safeParse({ code, name: words?.replace(/^"(.*)"$/, '$1').replace(/\s+/g, ' ') }).data;
}

/**
 * Reads a list with one code and its meaning on each line, as typed or pasted from a payer's table.
 *
 * @returns {{ value: ?ReasonCode[] } | { cause: 'unreadable' | 'twice' | 'tooMany', line?: string }} No lines give null.
 */
export function parseReasonCodes(text) {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^[\s•*]+|[\s,;]+$/g, ''))
    .filter(Boolean)
    .filter((line, index) => index > 0 || !HEADING.test(line));
  const list = [];

  if (lines.length > MOST_REASON_CODES) return { cause: 'tooMany' };

  for (const line of lines) {
    const read = readLine(line);

    if (!read) return { cause: 'unreadable', line };
    if (list.some(({ code }) => code.toLowerCase() === read.code.toLowerCase())) return { cause: 'twice', line };
    list.push(read);
  }

  return { value: list.length > 0 ? list : null };
}
