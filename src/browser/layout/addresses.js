import kebabCase from 'lodash/kebabCase.js';
import mapValues from 'lodash/mapValues.js';

import { daysBetween } from '#domain/calendar/days.js';
import { PROTOCOLS } from '#domain/protocols/protocols.js';
import { READING_TYPES } from '#domain/readings/reading-types.js';
import { day, instant } from '#domain/records/fields.js';
import { entities } from '#domain/records/registry.js';
import { REVIEW_TOPICS } from '#domain/review/review-events.js';
import { REMOVALS } from '#domain/supplies/schemas.js';
import { routes } from '#src/navigation/routes.js';
import { LISTS } from '#src/navigation/wide/lists.js';
import { REPORT_PERIODS } from '#src/reports/report-periods.js';

import { canOpen } from './needed-params.js';

const LONGEST_PERIOD_DAYS = 366;

const oneOf = (words) => (text) => (words.includes(text) ? text : undefined);
const matching = (pattern) => (text) => (pattern.test(text) ? text : undefined);
const asId = matching(/^[^\s/,]+$/);
const asDay = (text) => (/^(19|2[01])/.test(text) ? day.safeParse(text).data : undefined);
const asWord = matching(/^[a-zA-Z]+$/);
const asFlag = (text) => (text === 'true' ? true : undefined);
const each = (names, read) => Object.fromEntries(names.split(' ').map((name) => [name, read]));

// The params that an address may hold, each with its reader. A browser keeps addresses in the clear, so these are only
// ids, days and the app's own words. Anything that a person typed stays out.
const READERS = {
  ...each('id alertId clientId credentialId goalId orderId programId renewsId requestId shiftId slotId', asId),
  ...each('timerId userId visitId workerId', asId),
  ...each('day from to', asDay),
  ...each('by screen status', asWord),
  ...each('absent andLater forAdp tooLong', asFlag),
  entity: oneOf(Object.keys(entities)),
  entryType: oneOf(['count', 'received', 'witnessed', ...REMOVALS]),
  ids: (text) => (text.split(',').every(asId) ? text.split(',') : undefined),
  protocol: oneOf(Object.keys(PROTOCOLS)),
  readingType: oneOf(READING_TYPES),
  report: oneOf(Object.keys(REPORT_PERIODS)),
  scheduledAt: (text) => instant.safeParse(Number(text)).data || undefined,
  topic: oneOf(REVIEW_TOPICS),
};

// A service's rules are named by its code, which the agency typed. Their address is that of their program.
const ADDRESSED_AS = { [routes.serviceRuleEditor]: routes.programEditor };

// By page of the menu, the pages that lie over it when they are opened from their own address.
const OPENED_OVER = {
  ...mapValues(LISTS, 'details'),
  [routes.review]: [...LISTS[routes.review].details, routes.missedVisit],
  [routes.team]: [...LISTS[routes.team].details, routes.credentialEditor, routes.linkSignIn],
  [routes.timeHistory]: [...LISTS[routes.timeHistory].details, routes.group, routes.timeEntryEditor],
  [routes.schedule]: [routes.shift, routes.shiftEditor, routes.shiftCover],
  [routes.payroll]: [routes.payPeriod, routes.payrollSettings],
  [routes.reports]: [routes.report],
  [routes.agency]: [
    routes.programs,
    routes.programEditor,
    routes.importFile,
    routes.agencySettings,
    routes.events,
    routes.missedVisits,
    routes.billing,
    routes.billingSettings,
  ],
  [routes.settings]: [routes.unsentWork, routes.decisions],
};

// The pages whose `id` is a client's.
const EDITS_CLIENT = [routes.aboutEditor, routes.protocolEditor, routes.readingLimits];

function readParams(pairs) {
  const read = pairs
    .filter(([name, value]) => Object.hasOwn(READERS, name) && value != null)
    .map(([name, value]) => [name, READERS[name](String(value))]);

  return Object.fromEntries(read.filter(([, value]) => value !== undefined));
}

/** A route's address below the desk's own, such as `pay-period?from=2026-03-02`. */
export function addressOf({ name, params = {} }) {
  const query = String(new URLSearchParams(readParams(Object.entries(params))));

  return kebabCase(ADDRESSED_AS[name] ?? name) + (query && `?${query}`);
}

function withoutBadPeriod({ from, to, ...others }) {
  const days = from && to ? daysBetween(from, to) + 1 : 1;

  return days >= 1 && days <= LONGEST_PERIOD_DAYS ? { ...others, ...(from && { from }), ...(to && { to }) } : others;
}

/** The route of an address. It is null if that names none of the routes in `names`, or lacks what its page needs. */
export function routeAt(address, names) {
  const [path, query] = address.split('?');
  const name = names.find((one) => kebabCase(one) === path);
  const route = { name, params: withoutBadPeriod(readParams([...new URLSearchParams(query)])) };

  return name && canOpen(route) ? route : null;
}

/**
 * The stack for an address that was typed or followed from a link: its page, over its page of the menu or its
 * client.
 *
 * @param {string} address
 * @param {string[]} names The routes that the user may open.
 * @param {import('#src/navigation/menu.js').MenuItem[]} menu
 */
export function stackAt(address, names, menu) {
  const route = routeAt(address, names);
  const menuPage = (name) => ({ name, params: menu.find((item) => item.name === name).params });

  if (!route) return [menuPage(menu[0].name)];
  if (menu.some(({ name }) => name === route.name)) return [route];

  const under = menu.find(({ name }) => OPENED_OVER[name]?.includes(route.name));
  const clientId = EDITS_CLIENT.includes(route.name) ? route.params.id : route.params.clientId;

  if (!under && clientId) return [menuPage(routes.roster), { name: routes.client, params: { clientId } }, route];

  return [menuPage((under ?? menu[0]).name), route];
}
