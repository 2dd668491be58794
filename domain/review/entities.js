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
  conflicts: { ...review, ownField: 'userIds' },
  alerts: review,
};
