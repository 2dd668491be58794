export const agencyScreens = [];
