import { recheckOrders } from '../drugs/drug-checks.js';
import { storeSameDrug } from '../drugs/same-drug.js';
import { annotate } from '../records/commit.js';

/** @type {import('./steps.js').UpgradeStep} */
export const checkDrugs = {
  title: 'Look up the ingredients of each client’s orders, and check them against her allergies',
  collection: 'clients',

  async upgrade(unit, client) {
    await recheckOrders(unit, client, { changedAt: unit.now, annotate });
    await storeSameDrug(unit, client.id, annotate);
  },
};
