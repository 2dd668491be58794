import { pastValuesAfter } from '../../../domain/clients/past-set-up.js';

export const programRules = {
  // An edit takes effect when it arrives, since workers cannot know of it earlier.
  stamp(program, gathered, { before, now }) {
    const pastValues = before ? pastValuesAfter('programs', before, program, now) : [];

    return pastValues.length > 0 ? { pastValues } : {};
  },
};
