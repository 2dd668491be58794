import { keepReaderInStep } from '../team/conflict-readers.js';

export const conflictReadersStep = {
  title: "Close colleagues' visits to former supervisors",
  collection: 'conflicts',

  async upgrade(unit, conflict) {
    if (conflict.changes) keepReaderInStep(unit, conflict, await unit.get('users', conflict.userId));
  },
};
