import { incidentFlags } from '../../../domain/behavior/behavior.js';

export const behaviorServerRules = {
  incidents: { flags: incidentFlags, flagsWithoutParents: incidentFlags },
};
