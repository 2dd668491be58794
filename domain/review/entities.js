// Review lists the open ones of both. A supervisor's phone downloads no closed ones unless a screen asks for them.
const review = {
  belongsTo: 'agency',
  writer: 'server',
  readers: 'supervisors',
  period: 'week',
  keepDays: 35,
  agencyDays: 0,
  current: 'open',
};

export const reviewEntities = {
  // Changes that were set aside, and double doses. The workers concerned read them to learn that their work is waiting.
  conflicts: { ...review, ownField: 'userIds' },
  // One for each flagged record and each missed dose.
  alerts: review,
};
