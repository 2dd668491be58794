import { expect, test } from 'vitest';

import { awaitsStatement, standingStatements } from './own-statements.js';

const agency = { lastPayClose: { id: 'may', to: '2026-05-31', readAt: 100 } };
const may = { periodId: 'may', to: '2026-05-31' };
const june = { periodId: 'june', to: '2026-06-30' };

test('a statement counts only while the agency has its period as closed', () => {
  expect(standingStatements([may, june], agency)).toEqual([may]);
  expect(standingStatements([may], { lastPayClose: null })).toEqual([]);
});

test('a phone that knows of a close waits for her statement, until it has synced', () => {
  expect(awaitsStatement([], agency, 99)).toBe(true);
  expect(awaitsStatement([may], agency, 99)).toBe(false);
  expect(awaitsStatement([], agency, 101)).toBe(false);
  expect(awaitsStatement([], { lastPayClose: null }, 0)).toBe(false);
});
