import { Toggle, useControls } from './fields.jsx';

export function BackgroundSection() {
  const [{ backgroundRuns, wakeRequested }, set] = useControls();

  return (
    <section>
      <h2>Background</h2>
      <Toggle label="App in background" name="background" />
      <p>{wakeRequested ? 'The app has asked for background runs.' : 'The app needs no background run.'}</p>
      <button onClick={() => set({ backgroundRuns: backgroundRuns + 1 })}>Run the background task</button>
    </section>
  );
}
