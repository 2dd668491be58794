import { doseRules } from './doses.js';
import { omissionRules } from './omissions.js';

export const medicationServerRules = { medAdmins: doseRules, omissions: omissionRules };
