import groupBy from 'lodash/groupBy.js';

import { MINUTE } from '#domain/calendar/days.js';
import { withTrialsCounted } from '#domain/goals/goal-counts.js';

// The chance of success moves from the first figure of `trend` to the second over the weeks.
const GOALS = [
  { clientId: 'eleanor', title: 'Walks to the mailbox with her walker', targetRate: 80, trend: [0.4, 0.98] },
  {
    clientId: 'eleanor',
    title: 'Buttons her cardigan without help',
    targetRate: 70,
    steps: [
      'Line up the bottom button with its hole.',
      'Let her work upward, and give her time.',
      'Help only if she asks.',
    ],
    trend: [0.45, 0.65],
  },
  { clientId: 'walter', title: 'Weighs himself and writes it down', targetRate: 90, trend: [0.8, 0.98], most: 1 },
  { clientId: 'mei', title: 'Finds the date on her memory board', targetRate: 60, trend: [0.75, 0.35] },
  {
    clientId: 'jose',
    title: 'Makes his lunch from the picture recipe',
    targetRate: 75,
    steps: [
      'Put the picture recipe on the counter and ask “What comes first?”',
      'Wait ten seconds before you help.',
      'If he is stuck, point to the next picture. That counts as Prompted.',
      'Praise him when the lunch is on the plate.',
    ],
    trend: [0.25, 0.9],
  },
  { clientId: 'jose', title: 'Asks for a break with his card', targetRate: 80, trend: [0.3, 0.75] },
  { clientId: 'aaliyah', title: 'Uses her breathing exercise when upset', targetRate: 70, trend: [0.3, 0.85] },
  { clientId: 'aaliyah', title: 'Counts out the right money at the store', targetRate: 80, trend: [0.7, 0.95] },
  { clientId: 'aaliyah', title: 'Sorts her laundry by color', targetRate: 80, trend: [0.9, 1], metDaysAgo: 14 },
];

async function practise({ agency, random, days, latest }, { id, clientId }, { trend: [first, last], most = 3 }, shift) {
  const chance = last + ((first - last) * shift.daysAgo) / days;

  for (let tries = random.between(Math.min(2, most), most); tries > 0; tries -= 1) {
    const at = random.between(shift.inAt + 10 * MINUTE, shift.outAt - 10 * MINUTE);
    const result = random.chance(chance) ? 'success' : random.pick(['prompted', 'prompted', 'fail']);

    if (at <= latest)
      await agency.add('goalTrials', { clientId, goalId: id, result, at }, { author: shift.author, at });
  }
}

export async function addGoals(demo, shifts) {
  const { agency, members, time, latest } = demo;

  for (const { clientId, title, targetRate, steps, metDaysAgo = -1, ...course } of GOALS) {
    const goal = await agency.add(
      'goals',
      { clientId, title, targetRate, teachingSteps: steps?.join('\n') ?? null },
      { author: members.dana, at: time(demo.days + 2, '10:30') },
    );

    for (const shift of shifts) {
      if (shift.clientId === clientId && !shift.night && shift.daysAgo > metDaysAgo)
        await practise(demo, goal, course, shift);
    }

    if (metDaysAgo > 0)
      await agency.edit('goals', goal, { active: false }, { author: members.dana, at: time(metDaysAgo, '11:00') });
  }

  const byGoal = groupBy(await agency.all('goalTrials'), 'goalId');

  await agency.asOf(latest, (unit) => {
    for (const trials of Object.values(byGoal)) unit.put('goalCounts', withTrialsCounted(null, trials, latest));
  });
}
