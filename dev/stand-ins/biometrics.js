export const createBiometrics = (controls) => ({
  kind: async () => controls.get().biometrics,

  async prompt({ title }) {
    const { biometrics, fingerprint } = controls.get();
    const result = biometrics ? fingerprint : 'unavailable';

    controls.set({ notice: `Prompted “${title}”: ${result}` });

    return result;
  },
});
