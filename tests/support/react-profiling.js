/**
 * Runs in the page before the app. React's development build records a timeline entry for each render and a stack trace
 * for each element, which only a browser's developer tools show. This turns both off, and leaves React's warnings on.
 */
export function stopReactProfiling() {
  const sharedTrace = new Error();

  delete console.createTask;
  delete console.timeStamp;
  window.Error = new Proxy(Error, {
    apply: (create, self, args) => (args[0] === 'react-stack-top-frame' ? sharedTrace : create(...args)),
  });
}
