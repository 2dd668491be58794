import { shiftReplyRules } from './replies.js';
import { shiftPlanRules } from './shift-plans.js';

export const shiftServerRules = { shiftPlans: shiftPlanRules, shiftReplies: shiftReplyRules };
