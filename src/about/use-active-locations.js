import sortBy from 'lodash/sortBy.js';

import { useRecords } from '#src/hooks/use-records.js';

/** A client's locations that are not archived, oldest first, since the first one entered is usually her home. */
export const useActiveLocations = (clientId) =>
  sortBy(
    useRecords('locations', { clientId }).records.filter(({ archived }) => !archived),
    'createdAt',
  );
