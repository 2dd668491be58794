export const totalsEntities = {
  // What the dashboard shows for the whole agency; see stored-totals.js. The documents are written over, and never pile up.
  totals: {
    belongsTo: 'agency',
    writer: 'server',
    readers: 'supervisors',
    keepDays: Infinity,
    agencyDays: Infinity,
    sinceFormat: 2,
  },
};
