import { setUp } from '../records/rows.js';

export const teamEntities = {
  users: { ...setUp, belongsTo: 'agency', writer: 'server', readers: 'supervisors' },
};
