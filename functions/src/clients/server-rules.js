import { clientRules } from './clients.js';
import { locationRules } from './locations.js';
import { programRules } from './programs.js';

export const clientServerRules = {
  clients: clientRules,
  programs: programRules,
  locations: locationRules,
};
