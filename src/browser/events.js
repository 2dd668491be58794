/** Listens to some events of the window, and gives the function that ends it. */
export function onWindow(names, listener, options) {
  const ending = new AbortController();

  for (const name of names) window.addEventListener(name, listener, { ...options, signal: ending.signal });

  return () => ending.abort();
}
