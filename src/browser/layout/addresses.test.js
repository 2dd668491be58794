import { describe, expect, test } from 'vitest';

import { routes } from '#src/navigation/routes.js';
import { screenParams } from '#tests/native/screen-params.js';

import { generateAgency } from '../../../bench/data/agency.js';
import { addressOf, routeAt, stackAt } from './addresses.js';

const NAMES = Object.values(routes);
const MENU = [routes.home, routes.review, routes.roster, routes.payroll].map((name) => ({ name }));
const namesAt = (address, names = NAMES) => stackAt(address, names, MENU).map(({ name }) => name);

describe('an address', () => {
  test('is different for each page', () => {
    const params = screenParams(generateAgency({ seed: 1, clients: 4, workers: 1, days: 3 }));
    const pages = NAMES.filter((name) => name !== routes.serviceRuleEditor);

    expect(pages.map((name) => routeAt(addressOf({ name, params: params[name] }), NAMES)?.name)).toEqual(pages);
  });

  test.each([
    [routes.checklist, { clientId: 'c1', day: '2026-03-02', scheduledAt: 1772460000000 }],
    [routes.reviewItem, { ids: ['visits_a1', 'noClockIn_p1_2026-03-02'] }],
    [routes.administration, { clientId: 'c1', orderId: 'o1', slotId: 'o1_2026-03-02_08:00', day: '2026-03-02' }],
    [routes.shiftEditor, { shiftId: 'p1_2026-03-02', andLater: true }],
    [routes.roster, { programId: 'p1' }],
    [routes.timeHistory, { userId: 'u1', clientId: 'c1', from: '2026-03-02', to: '2026-03-08' }],
    [routes.client, { clientId: 'c1', screen: routes.clientNotes }],
  ])('gives %s its params back', (name, params) => {
    expect(routeAt(addressOf({ name, params }), NAMES)).toEqual({ name, params });
  });

  test.each([
    [routes.administration, { orderId: 'o1', prnReason: 'Headache' }, 'administration?orderId=o1'],
    [routes.eventEditor, { clientId: 'c1', start: { told: [{ name: 'Ruth' }] } }, 'event-editor?clientId=c1'],
    [routes.timeRequest, { known: { choice: { clientName: 'Mei Chen' } } }, 'time-request'],
    [routes.serviceRuleEditor, { id: 'p1', code: 'Chen' }, 'program-editor?id=p1'],
  ])('leaves out what was typed for %s', (name, params, address) => {
    expect(addressOf({ name, params })).toBe(address);
  });

  test('drops params that are unknown or malformed', () => {
    expect(routeAt('schedule?day=2026-13-45&constructor=x&andLater=no&workerId=', NAMES).params).toEqual({});
  });

  test.each([
    'schedule?day=2026-02-30',
    'schedule?day=0000-01-01',
    'schedule?day=9999-12-31',
    'time-history?from=2026-03-08&to=2026-03-02',
    'time-history?from=1926-03-02&to=2026-03-02',
    'review?topic=constructor',
  ])('%s opens without its impossible params', (address) => {
    expect(routeAt(address, NAMES).params).toEqual({});
  });

  test.each([
    'note-editor',
    'visit?id=v1',
    'pay-period?from=2026-02-30',
    'report?report=nothing',
    'review-item?ids=',
    'removed-record?entity=constructor&id=a',
    'event?entity=notes&id=a&day=2026-03-02',
    'dose-list?status=lost',
    'my-shift?shiftId=nothing',
    'reading-editor?clientId=c1&readingType=mood',
    'administration?clientId=c1&orderId=o1&slotId=s1',
    'checklist?clientId=c1&day=2026-03-02&scheduledAt=1e99',
    'service-rule-editor?id=p1',
  ])('%s lacks what its page needs, and names no page', (address) => {
    expect(routeAt(address, NAMES)).toBeNull();
  });
});

describe('a page opened from its address', () => {
  test.each([
    ['review', [routes.review]],
    ['review-item?ids=a', [routes.review, routes.reviewItem]],
    ['pay-period?from=2026-03-02', [routes.payroll, routes.payPeriod]],
    ['month-grid?clientId=c1', [routes.roster, routes.client, routes.monthGrid]],
    ['reading-limits?id=c1', [routes.roster, routes.client, routes.readingLimits]],
    ['missed-visit?alertId=a', [routes.review, routes.missedVisit]],
    ['drafts', [routes.home, routes.drafts]],
  ])('%s has somewhere to go back to', (address, names) => {
    expect(namesAt(address)).toEqual(names);
  });

  test("is the menu's first if there is no such page for this user", () => {
    expect(namesAt('')).toEqual([routes.home]);
    expect(namesAt('nowhere')).toEqual([routes.home]);
    expect(namesAt('review', [routes.home])).toEqual([routes.home]);
  });
});
