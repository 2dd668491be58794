import { isUrgent } from '../../../domain/review/review.js';

export const reviewSharedRules = { isUrgent };
