/** The panel or a test takes the part of the phone's system: each change of `backgroundRuns` wakes the app once. */
export const createBackground = (controls) => ({
  onWake: (work) => void controls.watch(({ backgroundRuns }) => backgroundRuns, work),
  requestWake: async () => controls.set({ wakeRequested: true }),
  cancelWake: async () => controls.set({ wakeRequested: false }),
  keepRunning: (work) => work,
});
