export const crashReports = {
  capture: (error, area) => console.error(`Crash report from ${area}:`, error),
};
