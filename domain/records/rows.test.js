import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { FIRST_FORMAT, FORMAT } from '../versions/format.js';
import { entities } from './registry.js';

const typedefs = readFileSync(new URL('rows.js', import.meta.url), 'utf8');
const isDocumented = (setting) => new RegExp(`@property .*\\} \\[?${setting}[\\]\\s]`).test(typedefs);

// The entities that each released format added.
const RELEASED = new Map([
  [
    1,
    [
      ...['users', 'programs', 'clients', 'locations', 'medOrders', 'holds', 'medAdmins', 'omissions', 'visits'],
      ...['timeRequests', 'notes', 'addenda', 'incidents', 'goals', 'goalTrials', 'goalCounts', 'waiverNotes'],
      ...['conflicts', 'alerts'],
    ],
  ],
]);

// The engine would pass over a misspelt or contradictory setting in silence, so each row is checked here.
describe.for(Object.entries(entities))('the row of %s', ([entity, row]) => {
  const { belongsTo, writer, readers, schema, parents = {} } = row;

  test('has only settings that rows.js describes', () => {
    expect(Object.keys(row).filter((setting) => !isDocumented(setting))).toEqual([]);
    expect(['client', 'worker', 'agency']).toContain(belongsTo);
    expect(['author', 'supervisors', 'server']).toContain(writer);
    expect(['members', 'assignees', 'supervisors']).toContain(readers);
  });

  test('has a schema if phones write it, with every field that the row names', () => {
    const named = [
      ...[row.lists, row.correctable, row.datedBy, row.happenedAt, row.ownField, Object.keys(parents)].flat(),
      belongsTo === 'client' && 'clientId',
      row.period && 'day',
    ];

    expect(Boolean(schema)).toBe(writer !== 'server');
    expect(named.filter((field) => field && schema && !(field in schema.shape))).toEqual([]);
    expect(Object.values(parents).filter((parent) => !entities[parent])).toEqual([]);
  });

  test('says how far back phones download it, and which records are the latest if they keep those', () => {
    expect(row.keepDays).toBeGreaterThan(0);
    expect(row.agencyDays).not.toBeUndefined();
    expect(Boolean(row.agencyOnDemand) && !(row.period && row.agencyDays === null)).toBe(false);
    expect(Boolean(row.latest)).toBe(row.current === 'latest');
  });

  test('has the `sinceFormat` that added it, or a phone would ask an older server for it and fail every pull', () => {
    const [addedIn] = [...RELEASED].find(([, added]) => added.includes(entity)) ?? [FORMAT];

    expect(row.sinceFormat ?? FIRST_FORMAT).toBe(addedIn);
  });

  test('goes by client only if it belongs to one', () => {
    const needsClient = [
      readers === 'assignees',
      row.splitBy === 'client',
      row.ofClient,
      row.assigneesOnly,
      row.direct,
    ];

    expect(needsClient.some(Boolean) && belongsTo !== 'client').toBe(false);
  });

  test('can be read back by whoever writes it, and downloaded by a supervisor', () => {
    const byClient = readers === 'assignees' || row.ofClient;

    expect(writer === 'author' && readers === 'supervisors' && !row.ownField).toBe(false);
    expect(writer !== 'server' && !byClient && row.agencyDays === null && !row.agencyOnDemand).toBe(false);
  });
});
