const FRAME_MS = 16;
const PRIORITIES = { Immediate: 1, UserBlocking: 2, Normal: 3, Low: 4, Idle: 5 };

/** The globals of React Native's TimerManager. `setPaused` delays every timer, as Android's JavaTimerManager does. */
export function createTimers(clock, post) {
  const cancels = new Map();
  const overdue = [];
  let paused = false;
  let lastId = 0;

  function start(callback, ms, repeats) {
    const id = ++lastId;
    const arm = () =>
      cancels.set(
        id,
        clock.after(ms, () => (paused ? overdue.push(fire) : post(fire))),
      );

    function fire() {
      if (!cancels.delete(id)) return;
      if (repeats) arm();
      callback();
    }

    arm();

    return id;
  }

  function clear(id) {
    cancels.get(id)?.();
    cancels.delete(id);
  }

  return {
    globals: {
      cancelAnimationFrame: clear,
      clearInterval: clear,
      clearTimeout: clear,
      requestAnimationFrame: (callback) => start(() => callback(clock.awake()), FRAME_MS),
      setInterval: (callback, ms, ...args) => start(() => callback(...args), Math.max(ms, 1), true),
      setTimeout: (callback, ms, ...args) => start(() => callback(...args), ms),
    },

    setPaused(value) {
      paused = value;
      if (!paused) overdue.splice(0).forEach(post);
    },
  };
}

/** React Native's RuntimeScheduler, which runs React's work without timers. Here every priority takes the same queue. */
export function createScheduler(clock, post) {
  function run(task) {
    const { callback } = task;

    task.callback = null;

    const rest = callback?.(false);

    if (typeof rest !== 'function') return;
    task.callback = rest;
    post(() => run(task));
  }

  return {
    ...Object.fromEntries(Object.entries(PRIORITIES).map(([name, level]) => [`unstable_${name}Priority`, level])),
    unstable_cancelCallback: (task) => (task.callback = null),
    unstable_getCurrentPriorityLevel: () => PRIORITIES.Normal,
    unstable_now: clock.awake,
    unstable_requestPaint() {},
    unstable_shouldYield: () => false,

    unstable_scheduleCallback(priority, callback) {
      const task = { callback };

      post(() => run(task));

      return task;
    },
  };
}
