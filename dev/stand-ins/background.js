// The panel, or a test, plays the system: each step of `backgroundRuns` wakes the app once.
export const createBackground = (controls) => ({
  onWake: (work) => void controls.watch(({ backgroundRuns }) => backgroundRuns, work),
  requestWake: async () => controls.set({ wakeRequested: true }),
  cancelWake: async () => controls.set({ wakeRequested: false }),
  keepRunning: (work) => work,
});
