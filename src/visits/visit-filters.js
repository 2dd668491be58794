/** The choice in a caregiver or client filter that leaves nobody out. Time history also takes it as its `userId`. */
export const EVERYONE = 'all';
