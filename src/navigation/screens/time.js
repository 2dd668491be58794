export const timeScreens = [];
