import { routes } from '../routes.js';

/** The pages that are a list beside its detail. `details` are the pages that open beside it from their own address. */
export const LISTS = {
  [routes.review]: {
    icon: 'clipboard-alert-outline',
    promptKey: 'common:wide.choose.review',
    details: [routes.reviewItem, routes.reviewRoutine],
  },
  [routes.roster]: {
    icon: 'account-heart-outline',
    promptKey: 'common:wide.choose.client',
    details: [routes.client, routes.clientEditor],
  },
  [routes.team]: {
    icon: 'account-group-outline',
    promptKey: 'common:wide.choose.member',
    details: [routes.teamMember, routes.memberEditor],
  },
  [routes.timeHistory]: {
    icon: 'calendar-clock-outline',
    promptKey: 'common:wide.choose.visit',
    details: [routes.visit, routes.timeEntry, routes.timeCorrection],
  },
};
