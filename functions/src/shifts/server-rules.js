import { shiftPlanRules } from './shift-plans.js';

export const shiftServerRules = { shiftPlans: shiftPlanRules };
