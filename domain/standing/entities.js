export const standingEntities = {
  // What a supervisor decided about, or changed in, one person's work.
  decisions: {
    belongsTo: 'worker',
    writer: 'server',
    readers: 'supervisors',
    ownField: 'userId',
    keepDays: Infinity,
    agencyDays: null,
    current: 'live',
    sinceFormat: 2,
  },
};
