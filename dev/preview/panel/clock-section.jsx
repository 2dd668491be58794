import { DAY, dayOf, HOUR, instantOf, MINUTE, timeOf } from '#domain/calendar/days.js';

import { TIMEZONE } from '../../seed/people.js';
import { useControls } from './fields.jsx';

const JUMPS = { '+5 min': 5 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

export function ClockSection({ now }) {
  const [{ skippedMs }, set] = useControls();
  const setClock = (at) => set({ clockOffsetMs: at - Date.now() - skippedMs });

  function setTyped({ target }) {
    if (target.value) setClock(instantOf(...target.value.split('T'), TIMEZONE));
  }

  return (
    <section>
      <h2>Clock</h2>
      <p>{`${dayOf(now, TIMEZONE)} ${timeOf(now, TIMEZONE)}, agency time`}</p>
      <label>
        Set to
        <input type="datetime-local" onBlur={setTyped} />
      </label>
      <div className="buttons">
        {Object.entries(JUMPS).map(([text, ms]) => (
          <button key={text} onClick={() => set({ skippedMs: skippedMs + ms })}>
            {text}
          </button>
        ))}
        <button onClick={() => setClock(Date.now())}>Real time</button>
      </div>
    </section>
  );
}
