import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { periods } from '../calendar/periods.js';
import { fullName } from '../clients/clients.js';
import { countsBetween } from './goal-counts.js';
import { byRank, percentOf, totalOf } from './goal-rates.js';

/**
 * A client's part of the goal totals. Supervisors' phones read thousands of these, so each worker is named once.
 *
 * @typedef {object} GoalsPart
 * @property {string} name The client's.
 * @property {string[]} workerIds Who has recorded her trials in the last 30 days.
 * @property {[goalId: string, successes: number[], trials: number[]][]} goals Her active goals that have such trials. Both lists
 *   have a number for each of `workerIds`.
 */

const live = () => ({ current: true });

function count({ clients: [client], goals, counts }, { day }) {
  if (!client || client.archived) return null;

  const { from, to } = periods.last30(day);
  const goalsById = keyBy(goals, 'id');
  const hasTrials = (record, userId) => totalOf(countsBetween(record, from, to, userId)) > 0;
  const counted = sortBy(counts, 'id').filter((record) => goalsById[record.id]?.active && hasTrials(record));
  const workerIds = uniq(
    counted.flatMap((record) => Object.keys(record.byWorker).filter((userId) => hasTrials(record, userId))),
  ).sort();

  function goalOf(record) {
    const byWorker = workerIds.map((userId) => countsBetween(record, from, to, userId));

    return [record.id, byWorker.map(({ success }) => success), byWorker.map(totalOf)];
  }

  return counted.length > 0 ? { name: fullName(client), workerIds, goals: counted.map(goalOf) } : null;
}

/** @type {import('../totals/kinds.js').Kind} */
export const goalTotals = {
  by: 'clientId',
  reads: { clients: ['clients'], goals: ['goals', live], counts: ['goalCounts', live] },
  count,
};

/**
 * The agency's best goals as `rankGoals` orders them, by everyone's trials or one worker's. Each `goal` has only its ids.
 *
 * @param {Map<string, GoalsPart>} parts
 * @returns {{ goal: { id: string, clientId: string }, clientName: string, rate: number, total: number }[]}
 */
export function bestGoals(parts, { userId, most }) {
  let best = [];

  parts.forEach(({ name, workerIds, goals }, clientId) => {
    const place = workerIds.indexOf(userId);
    const counted = (numbers) => (userId ? (numbers[place] ?? 0) : numbers.reduce((sum, number) => sum + number));

    for (const [id, successes, trials] of goals) {
      const total = counted(trials);
      const row = { goal: { id, clientId }, clientName: name, rate: percentOf(counted(successes), total), total };

      if (total > 0 && (best.length < most || byRank(row, best.at(-1)) < 0))
        best = [...best, row].sort(byRank).slice(0, most);
    }
  });

  return best;
}
