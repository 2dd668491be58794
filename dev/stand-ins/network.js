const isOnline = ({ airplane }) => !airplane;

export const createNetwork = (controls) => ({
  subscribe(listener) {
    const first = setTimeout(() => listener(isOnline(controls.get())));
    const unwatch = controls.watch(isOnline, listener);

    return () => {
      clearTimeout(first);
      unwatch();
    };
  },
});
