// Checks that a phone which has had time to sync shows the server's schedule, and the answers to its user's offers.
import isEqual from 'lodash/isEqual.js';

import { addDays } from '#domain/calendar/days.js';
import { isSupervisor } from '#domain/records/access.js';
import { isHers, myShifts } from '#domain/shifts/my-week.js';
import { latestReplies } from '#domain/shifts/replies.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { weekNews } from '#domain/shifts/week-news.js';

const NOTHING_SEEN = { shifts: {}, replyIds: [] };

export async function checkWeek(world, device) {
  const { timezone } = world.server.agency;
  const user = await world.get('users', device.userId);
  const days = { from: addDays(world.today(), -2), to: addDays(world.today(), 2) };
  const mayRead = ({ clientId }) => isSupervisor(user) || user.clientIds.includes(clientId);
  const planned = shiftsBetween(await world.all('shiftPlans'), days, timezone).filter(mayRead);
  const plans = await device.read('shiftPlans', { current: true });

  if (planned.length > 0) world.count('checked: schedule');
  if (!isEqual(shiftsBetween(plans, days, timezone), planned)) return [`SCHEDULE DIFFERS: on ${user.id}'s phone`];

  const now = world.time.now();
  const replies = await device.read('shiftReplies', { userId: user.id });
  const records = { plans, replies, visits: [], locationsById: new Map() };
  const shifts = myShifts(records, { userId: user.id, ...days, withOpen: true, timezone });
  const news = weekNews(NOTHING_SEEN, { shifts, replies }, now);
  const stored = (await world.all('shiftReplies')).filter(({ userId }) => userId === user.id);
  // She has the last word on a shift while one of her replies to it waits for approval.
  const waiting = latestReplies(replies.filter(({ outcome }) => !outcome));
  const latest = latestReplies(stored);

  return planned
    .filter(({ id, endAt }) => endAt > now && !waiting[id])
    .flatMap(({ id, workerId, cancelled }) => {
      const hasIt = workerId === user.id && !cancelled;
      const { replyType, outcome } = latest[id] ?? {};

      if (shifts.some((shift) => shift.id === id && isHers(shift)) !== hasIt)
        return [`SCHEDULE DIFFERS: ${id} in ${user.id}'s week`];
      // An answer that a later change has overtaken is not shown.
      if (replyType !== 'offer' || (outcome === 'assigned') !== hasIt) return [];
      world.count(`checked: told ${hasIt ? 'won' : 'lost'}`);

      return news.some((one) => one.id === id && one.outcome === outcome) ? [] : [`NEVER TOLD: ${user.id} of ${id}`];
    });
}
