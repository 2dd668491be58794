export const createLifecycle = (controls) => ({
  subscribe: (listener) => controls.watch(({ background }) => (background ? 'background' : 'active'), listener),
});
