export const standingEntities = {
  decisions: {
    owner: 'server',
    readers: 'nobody',
    ownField: 'userId',
    keepDays: Infinity,
    agencyDays: null,
    current: 'live',
  },
};
