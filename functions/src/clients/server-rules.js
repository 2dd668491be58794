import { clientRules } from './clients.js';
import { keepsPastValues } from './past-values.js';

export const clientServerRules = {
  clients: clientRules,
  programs: keepsPastValues('programs'),
  locations: keepsPastValues('locations'),
};
