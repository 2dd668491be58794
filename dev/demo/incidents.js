import { MINUTE } from '#domain/calendar/days.js';

// Aaliyah's outbursts come before dinner and are growing rarer. Mei's wandering comes late in the day and is on the rise.
const PATTERNS = [
  {
    clientId: 'eleanor',
    type: 'Refusing care',
    around: '08:20',
    daysAgo: [26, 19, 11],
    intensities: [1, 2],
    antecedent: 'Was offered her shower on a morning when her knee hurt.',
    behavior: 'Pushed the towel away and would not leave her chair.',
    consequence: 'Saw to the pain first. She agreed to wash an hour later.',
  },
  {
    clientId: 'eleanor',
    type: 'Crying',
    around: '09:30',
    daysAgo: [18],
    intensities: [2, 2],
    antecedent: 'Noticed that it was her late husband’s birthday.',
    behavior: 'Wept and left her breakfast.',
    consequence: 'Sat with her and brought out the photo albums.',
  },
  {
    clientId: 'walter',
    type: 'Yelling',
    around: '12:30',
    daysAgo: [27, 12],
    intensities: [2, 3],
    antecedent: 'The pharmacy kept him on hold.',
    behavior: 'Shouted into the phone and threw it on the couch.',
    consequence: 'Took over the call while he rested. He apologized.',
  },
  {
    clientId: 'aaliyah',
    type: 'Yelling',
    around: '17:30',
    daysAgo: [38, 36, 33, 31, 29, 27, 26, 24, 22, 19, 16, 10, 2],
    intensities: [2, 4],
    antecedent: 'Was asked to put her tablet away for dinner.',
    behavior: 'Shouted at staff and slammed her bedroom door.',
    consequence: 'Gave her space, then did the breathing exercise together. She came to the table.',
  },
  {
    clientId: 'aaliyah',
    type: 'Self-injury',
    around: '19:00',
    daysAgo: [5],
    intensities: [4, 4],
    injury: true,
    antecedent: 'Her mother’s evening call did not come.',
    behavior: 'Scratched her left forearm until it bled a little.',
    consequence: 'Offered her stress ball and sat with her. Washed and covered the scratch.',
    notes: 'Called the on-call supervisor.',
  },
  {
    clientId: 'aaliyah',
    type: 'Refusing a task',
    around: '15:45',
    daysAgo: [28, 20, 12],
    intensities: [1, 2],
    antecedent: 'Came home tired and was reminded of her chores.',
    behavior: 'Lay on the couch under a blanket and would not answer.',
    consequence: 'Offered a snack and a choice of two chores. She chose one.',
  },
  {
    clientId: 'jose',
    type: 'Elopement',
    around: '09:15',
    daysAgo: [35, 28, 21, 14],
    intensities: [3, 4],
    antecedent: 'The garbage truck stopped outside.',
    behavior: 'Covered his ears and ran out of the back door to the gate.',
    consequence: 'Walked beside him and offered his headphones. He came back in by himself.',
  },
  {
    clientId: 'jose',
    type: 'Pacing',
    around: '13:00',
    daysAgo: [25, 17, 9, 4],
    intensities: [1, 2],
    antecedent: 'The van for his outing was late.',
    behavior: 'Paced the hall, humming loudly.',
    consequence: 'Went through his picture schedule and set the timer.',
  },
  {
    clientId: 'mei',
    type: 'Wandering',
    around: '15:10',
    daysAgo: [23, 13, 6, 4],
    intensities: [2, 3],
    antecedent: 'Saw children walking home from school.',
    behavior: 'Put on her coat and tried the front door, saying that she had to meet her daughter.',
    consequence: 'Walked with her to the corner and back, then made tea.',
  },
];

export async function addIncidents({ agency, random, time }, shifts) {
  for (const { around, daysAgo, intensities, ...fields } of PATTERNS) {
    for (const ago of daysAgo) {
      const startAt = time(ago, around) + random.between(-20, 20) * MINUTE;
      const endAt = startAt + random.between(4, 18) * MINUTE;
      const { author } = shifts.findLast(
        ({ residents, inAt }) => residents.includes(fields.clientId) && inAt <= startAt,
      );
      const incident = { injury: false, ...fields, startAt, endAt, intensity: random.between(...intensities) };

      await agency.add('incidents', incident, { author, at: endAt + 10 * MINUTE });
    }
  }
}
