/**
 * The pages that only the desk has, listed as in src/navigation/screens/. One with the name of a phone's screen takes
 * that screen's place.
 */
export const deskScreens = [];
