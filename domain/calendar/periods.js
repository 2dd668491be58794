import { addDays, addMonths, monthOf, monthRange, startOfWeek } from './days.js';

const lastDays = (count) => (today) => ({ from: addDays(today, 1 - count), to: today });
const weekFrom = (from) => ({ from, to: addDays(from, 6) });

// Each takes today and the agency's first weekday, and gives { from, to } with both ends included.
export const periods = {
  today: lastDays(1),
  last7: lastDays(7),
  last30: lastDays(30),
  last90: lastDays(90),
  thisWeek: (today, weekStart) => weekFrom(startOfWeek(today, weekStart)),
  lastWeek: (today, weekStart) => weekFrom(addDays(startOfWeek(today, weekStart), -7)),
  thisMonth: (today) => monthRange(monthOf(today)),
  lastMonth: (today) => monthRange(addMonths(monthOf(today), -1)),
};
