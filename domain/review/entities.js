const review = { owner: 'server', readers: 'nobody', period: 'week', keepDays: 35, agencyDays: 0, current: 'open' };

export const reviewEntities = {
  conflicts: { ...review, ownField: 'userIds' },
  alerts: review,
};
