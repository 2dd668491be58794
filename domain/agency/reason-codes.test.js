import { expect, test } from 'vitest';

import { parseReasonCodes, reasonCodesText } from './reason-codes.js';

const FORGOT = { code: '200', name: 'Forgot to clock in, or out' };

test.each([
  '200: Forgot to clock in, or out',
  '200 Forgot to clock in, or out',
  '200 - Forgot to clock in, or out',
  '200 – Forgot to clock in, or out',
  '200-Forgot to clock in, or out',
  '200- Forgot to clock in, or out',
  '200—Forgot to clock in, or out',
  '200. Forgot to clock in, or out',
  '200\tForgot to  clock in, or out\t\r\n',
  '"200","Forgot to clock in, or out"',
  '\n• 200 = Forgot to clock in, or out\n,,\n',
  'Reason Code\tDescription\n200\tForgot to clock in, or out',
])('reads %j', (text) => expect(parseReasonCodes(text)).toEqual({ value: [FORGOT] }));

test('a list reads back as it is shown, and no lines are no list', () => {
  const list = [FORGOT, { code: '110-A', name: 'Phone: no battery' }, { code: 'Other', name: 'See the note' }];

  expect(parseReasonCodes(reasonCodesText(list))).toEqual({ value: list });
  expect(parseReasonCodes(' \n')).toEqual({ value: null });
});

test.each([
  ['200 Late\nForgot to clock in', { cause: 'unreadable', line: 'Forgot to clock in' }],
  ['Code 200: Late', { cause: 'unreadable', line: 'Code 200: Late' }],
  ['200', { cause: 'unreadable', line: '200' }],
  ['ns: No show\nNS Not served', { cause: 'twice', line: 'NS Not served' }],
  [Array.from({ length: 101 }, (_, code) => `${code} Reason`).join('\n'), { cause: 'tooMany' }],
])('names what is wrong with list %#', (text, problem) => expect(parseReasonCodes(text)).toEqual(problem));
