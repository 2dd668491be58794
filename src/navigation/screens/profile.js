export const profileScreens = [];
