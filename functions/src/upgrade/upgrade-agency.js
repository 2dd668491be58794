import { positionOf } from '../../../domain/records/query.js';
import { inUnit } from '../records/unit-of-work.js';
import { UPGRADE_STEPS } from './steps.js';

// Small transactions let the agency go on working during an upgrade.
const PAGE_SIZE = 50;

async function runStep(database, agency, { collection, upgrade }) {
  const query = { collection, orderBy: 'id', limit: PAGE_SIZE };
  let checked = 0;
  let page;

  do {
    page = await database.find(agency.id, { ...query, after: page && positionOf(page.at(-1), query) });
    checked += page.length;

    // The page is read again inside the transaction, so that an edit made in the meantime is not overwritten.
    await inUnit(database, { agency, now: Date.now() }, async (unit) => {
      await Promise.all(page.map(({ id }) => unit.get(collection, id)));
      for (const { id } of page) await upgrade(unit, await unit.get(collection, id));
    });
  } while (page.length === PAGE_SIZE);

  return checked;
}

/** Upgrades what earlier releases stored for one agency. `onStep` gets each step's title and how many documents it checked. */
export async function upgradeAgency({ database, agency, steps = UPGRADE_STEPS, onStep }) {
  for (const step of steps) {
    const checked = await runStep(database, agency, step);

    onStep?.(step.title, checked);
  }
}
