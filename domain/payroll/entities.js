export const payrollEntities = {
  // One worker's figures in one closed pay period. Reopening the period removes it.
  payStatements: {
    belongsTo: 'worker',
    writer: 'server',
    readers: 'supervisors',
    ownField: 'userId',
    keepDays: Infinity,
    agencyDays: null,
    sinceFormat: 2,
  },
};
