import mapValues from 'lodash/mapValues.js';

import { createLifecycle } from '#dev/stand-ins/lifecycle.js';

import { createLink } from './link.js';

const WRITES = ['setMany', 'removeMany', 'clear', 'set', 'remove'];
const NEEDS_ROOM = ['setMany', 'set'];

const isOnline = ({ airplane }) => !airplane;

/** The services for one run of the app. After `kill`, no service answers again, so none of that run's code goes on. */
export function startProcess(world, device) {
  const { time, random, count } = world;
  const { controls, faults, disk } = device;
  let alive = true;

  const whileAlive =
    (callback) =>
    (...args) =>
      void (alive && callback(...args));
  const after = (ms, callback) => time.after(ms, whileAlive(callback));
  const backend = createLink(world, device, after);

  function kill() {
    alive = false;
    backend.close();
  }

  function useDisk(name, operation) {
    if (WRITES.includes(name) && faults.writesUntilKill !== null && (faults.writesUntilKill -= 1) <= 0) {
      faults.writesUntilKill = null;
      count('kills at a storage write');
      if (faults.lastWriteLands && !faults.fullDisk) operation();
      kill();

      return new Promise(() => {});
    }

    if (!faults.fullDisk || !NEEDS_ROOM.includes(name)) return operation();
    count('writes to a full disk');

    return Promise.reject(Object.assign(new Error('The disk is full'), { code: 'disk-full' }));
  }

  // A database finishes its operations in the order in which they were asked for.
  function slow(store) {
    let freeAt = 0;

    return mapValues(store, (method, name) => (...args) => {
      freeAt = Math.max(freeAt, time.now()) + random.between(1, 12);

      return new Promise((resolve) => after(freeAt - time.now(), () => resolve(useDisk(name, () => method(...args)))));
    });
  }

  const services = {
    backend,
    cipher: world.cipher,
    storage: { open: (name) => slow(disk.storage.open(name)) },
    secrets: slow(disk.secrets),
    clock: { now: device.now, after },
    crashReports: { capture: (error) => error.code === 'disk-full' || device.crashes.push(error) },
    lifecycle: { subscribe: (listener) => createLifecycle(controls).subscribe(whileAlive(listener)) },
    network: {
      subscribe(listener) {
        const ends = [
          after(1, () => listener(isOnline(controls.get()))),
          controls.watch(isOnline, whileAlive(listener)),
        ];

        return () => ends.forEach((end) => end());
      },
    },
  };

  return { services, kill, isAlive: () => alive };
}
