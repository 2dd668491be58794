export const reviewScreens = [];
