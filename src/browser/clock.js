const CHECK_MS = 1000;

export const clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),

  // A browser's timers stand still while the computer sleeps, so this also goes by the time of day. The desk then locks on waking.
  after(ms, callback) {
    const [startedAt, startUptime] = [Date.now(), performance.now()];
    const left = () => ms - Math.max(Date.now() - startedAt, performance.now() - startUptime);
    let timer;

    function wait() {
      timer = setTimeout(() => (left() > 0 ? wait() : callback()), Math.min(Math.ceil(left()), CHECK_MS));
    }

    wait();

    return () => clearTimeout(timer);
  },
};
