import { agencySetUp } from '../records/rows.js';

export const teamEntities = {
  users: {
    ...agencySetUp,
    writer: 'server',
    readers: 'supervisors',
    describe: ({ displayName }) => ({ what: displayName }),
  },
};
