export const rosterScreens = [];
