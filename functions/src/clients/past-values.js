import { pastValuesAfter } from '../../../domain/clients/past-set-up.js';

/**
 * The server rules of programs and locations, which keep a record's earlier values in `pastValues`. An edit takes
 * effect when it arrives, since workers cannot know of it earlier.
 */
export const keepsPastValues = (entity) => ({
  stamp(record, gathered, { before, now }) {
    const pastValues = before ? pastValuesAfter(entity, before, record, now) : [];

    return pastValues.length > 0 ? { pastValues } : {};
  },
});
