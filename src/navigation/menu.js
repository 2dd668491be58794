import { useReviewEvents } from '#src/review/use-review-events.js';
import { SHIFTS_ICON } from '#src/shifts/use-shift-words.js';
import { useWaitingMemberCount } from '#src/team/use-waiting-member-count.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

import { routes } from './routes.js';

/**
 * @typedef {object} MenuItem A page of the wide layout's side menu.
 * @property {string} name Its route.
 * @property {string} icon
 * @property {string} labelKey
 * @property {object} [params]
 * @property {() => number} [useCount] How many things wait there. `countKey` says it in words.
 * @property {string} [countKey]
 * @property {() => boolean} [useAttention] Whether it shows a dot.
 */

const useOpenItemCount = () => useReviewEvents().records.length;

// A main tab that names no icon or label here has those of its tab.
const ITEMS = [
  { name: routes.home },
  { name: routes.clock, notOnDesk: true },
  {
    name: routes.review,
    icon: 'clipboard-alert-outline',
    labelKey: 'team:hub.titles.review',
    countKey: 'team:hub.open',
    useCount: useOpenItemCount,
  },
  { name: routes.schedule, icon: SHIFTS_ICON, labelKey: 'team:hub.titles.schedule' },
  { name: routes.round, labelKey: 'medications:title' },
  { name: routes.roster, icon: 'account-heart-outline' },
  {
    name: routes.team,
    icon: 'account-group-outline',
    labelKey: 'team:hub.titles.team',
    countKey: 'team:hub.waiting',
    useCount: useWaitingMemberCount,
  },
  { name: routes.timeHistory, icon: 'calendar-clock-outline', labelKey: 'history:title', params: { userId: EVERYONE } },
  { name: routes.payroll, icon: 'cash-clock', labelKey: 'team:hub.titles.payroll' },
  { name: routes.reports, icon: 'file-chart-outline', labelKey: 'team:hub.titles.reports' },
  { name: routes.auditTrail, icon: 'history', labelKey: 'team:hub.titles.auditTrail' },
  // Review and Team show their own counts here, so Agency needs no dot.
  { name: routes.agency, useAttention: undefined },
  { name: routes.settings, icon: 'cog-outline', labelKey: 'home:settings' },
];

/**
 * The side menu for someone who may open `screens`. A screen with `menu: { icon, labelKey, before }` joins it above the
 * page that `before` names.
 *
 * @returns {MenuItem[]}
 */
export function menuOf(screens, { onDesk }) {
  const joiningBefore = (name) =>
    screens.filter(({ menu }) => menu?.before === name).map((screen) => ({ ...screen.menu, name: screen.name }));

  return ITEMS.flatMap(({ notOnDesk, ...item }) => {
    const screen = screens.find(({ name }) => name === item.name);
    const isShown = screen && !(notOnDesk && onDesk);

    return [...joiningBefore(item.name), ...(isShown ? [{ ...screen.tab, ...item }] : [])];
  });
}
