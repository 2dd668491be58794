import manifest from '../../package.json';

export const createDevice = (controls) => ({
  version: manifest.version,
  languages: () => [controls.get().language],
  vibrate: () => controls.set({ notice: 'Vibrated' }),
  dial: async (number) => controls.set({ notice: `Dialed ${number}` }),
  openMaps: async (destination) => controls.set({ notice: `Opened maps at ${destination}` }),
});
