import { setUp } from '../records/rows.js';

export const teamEntities = {
  users: { ...setUp, owner: 'server', readers: 'nobody' },
};
