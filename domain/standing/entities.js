export const standingEntities = {
  decisions: {
    belongsTo: 'worker',
    writer: 'server',
    readers: 'supervisors',
    ownField: 'userId',
    keepDays: Infinity,
    agencyDays: null,
    current: 'live',
  },
};
