// Gives a function that runs tasks one after another, whether or not the earlier ones failed.
export function createQueue() {
  let last = Promise.resolve();

  return function inTurn(task) {
    const result = last.then(task);

    last = result.catch(() => {});

    return result;
  };
}
