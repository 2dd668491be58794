import kebabCase from 'lodash/kebabCase.js';
import mapValues from 'lodash/mapValues.js';

import { routes } from '#src/navigation/routes.js';
import { LISTS } from '#src/navigation/wide/lists.js';

const matching = (pattern) => (text) => (pattern.test(text) ? text : undefined);
const asId = matching(/^[^\s/,]+$/);
const asDay = matching(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const asWord = matching(/^[a-zA-Z]+$/);
const asFlag = (text) => (text === 'true' ? true : undefined);
const each = (names, read) => Object.fromEntries(names.split(' ').map((name) => [name, read]));

// The params that an address may hold, each with its reader. A browser keeps addresses in the clear, so these are only
// ids, days and the app's own words. Anything that a person typed stays out.
const READERS = {
  ...each('id alertId clientId credentialId goalId orderId programId renewsId requestId shiftId slotId', asId),
  ...each('timerId userId visitId workerId', asId),
  ...each('day from to', asDay),
  ...each('by entity entryType protocol readingType report screen status topic', asWord),
  ...each('absent andLater forAdp tooLong', asFlag),
  ids: (text) => text.split(',').filter(asId),
  scheduledAt: (text) => Number(text) || undefined,
};

// A service's rules are named by its code, which the agency typed. Their address is that of their program.
const ADDRESSED_AS = { [routes.serviceRuleEditor]: routes.programEditor };

// By page of the menu, the pages that lie over it when they are opened from their own address.
const OPENED_OVER = {
  ...mapValues(LISTS, 'details'),
  [routes.schedule]: [routes.shift, routes.shiftEditor, routes.shiftCover],
  [routes.payroll]: [routes.payPeriod, routes.payrollSettings],
  [routes.reports]: [routes.report],
  [routes.agency]: [
    routes.programs,
    routes.programEditor,
    routes.importFile,
    routes.agencySettings,
    routes.missedVisits,
    routes.billing,
    routes.billingSettings,
  ],
  [routes.settings]: [routes.unsentWork, routes.decisions],
};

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

/** The route of an address, or null if it names none of the routes in `names`. */
export function routeAt(address, names) {
  const [path, query] = address.split('?');
  const name = names.find((one) => kebabCase(one) === path);

  return name ? { name, params: readParams([...new URLSearchParams(query)]) } : null;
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
  const { clientId } = route.params;

  if (!under && clientId) return [menuPage(routes.roster), { name: routes.client, params: { clientId } }, route];

  return [menuPage((under ?? menu[0]).name), route];
}
