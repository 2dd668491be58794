import { keepSummaryInStep } from '../visits/visit-summaries.js';

/** @type {import('./steps.js').UpgradeStep} */
export const addVisitSummaries = {
  title: "Summarize visits for the client's other caregivers",
  collection: 'visits',

  async upgrade(unit, visit) {
    if (!(await unit.get('visitSummaries', visit.id))) await keepSummaryInStep(unit, visit);
  },
};
