export const goalsScreens = [];
