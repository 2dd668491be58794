import chunk from 'lodash/chunk.js';
import orderBy from 'lodash/orderBy.js';

import { correctsLocation, hasSameAddressAndPin, placeAt } from '../../../domain/clients/location-changes.js';
import { hasPunchOutside } from '../../../domain/visits/punches.js';
import { visitSpan } from '../../../domain/visits/visit-span.js';
import { annotate } from '../records/commit.js';
import { inUnit } from '../records/unit-of-work.js';

// A location can have years of visits. Small transactions let the agency go on working meanwhile.
const PAGE_SIZE = 50;

function recheck(unit, visit, location) {
  const place = placeAt(location, visitSpan(visit).start);

  return annotate(unit, 'visits', visit, { place, outsideRadius: hasPunchOutside(visit, place) });
}

/**
 * If the edit of a location from `before` to `after` was a correction, checks again the visits that have its old address and
 * pin, newest first. They get their place from the location as it is by then, so edits may be handled twice or in any order.
 */
export async function recheckVisits(database, { agency, before, after, clock = Date.now }) {
  if (!correctsLocation(before, after)) return;

  const isOutdated = ({ place }) => Boolean(place) && hasSameAddressAndPin(place, before);
  const visits = await database.find(agency.id, { collection: 'visits', where: [['locationId', '==', after.id]] });

  for (const page of chunk(orderBy(visits.filter(isOutdated), 'day', 'desc'), PAGE_SIZE)) {
    await inUnit(database, { agency, now: clock() }, async (unit) => {
      const [location, ...current] = await Promise.all([
        unit.get('locations', after.id),
        ...page.map(({ id }) => unit.get('visits', id)),
      ]);

      await Promise.all(current.filter(isOutdated).map((visit) => recheck(unit, visit, location)));
    });
  }
}
