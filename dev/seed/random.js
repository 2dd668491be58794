// Mulberry32: the same seed gives the same choices on every machine.
export function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);

  function next() {
    state = (state + 0x6d2b79f5) | 0;

    let mixed = Math.imul(state ^ (state >>> 15), state | 1);

    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);

    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  const word = () => between(0, 0xffffffff).toString(16).padStart(8, '0');

  return {
    between,
    chance: (probability) => next() < probability,
    pick: (list) => list[between(0, list.length - 1)],
    id: () => word() + word() + word(),
  };
}
