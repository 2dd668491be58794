const stateOf = ({ background }) => (background ? 'background' : 'active');

export const createLifecycle = (controls) => ({
  current: () => stateOf(controls.get()),
  subscribe: (listener) => controls.watch(stateOf, listener),
});
