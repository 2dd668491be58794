export const medicationsScreens = [];
