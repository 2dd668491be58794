export const reportsScreens = [];
