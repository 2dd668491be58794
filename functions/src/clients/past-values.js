import { pastValuesAfter } from '../../../domain/clients/past-set-up.js';

// The rules of programs and locations. Workers cannot know of an edit before it arrives, so it holds from then.
export const keepsPastValues = (entity) => ({
  stamp(record, gathered, { before, now }) {
    const pastValues = before ? pastValuesAfter(entity, before, record, now) : [];

    return pastValues.length > 0 ? { pastValues } : {};
  },
});
