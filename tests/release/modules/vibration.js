/** React Native's Vibration. Android takes a whole pattern, and iOS one buzz at a time. */
export function vibration() {
  let count = 0;
  const buzz = () => void (count += 1);

  return {
    controls: { vibrations: () => count },
    modules: () => ({ Vibration: { vibrate: buzz, vibrateByPattern: buzz } }),
  };
}
