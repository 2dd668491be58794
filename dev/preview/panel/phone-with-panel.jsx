import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { timeOf } from '#domain/calendar/days.js';

import { TIMEZONE } from '../../seed/people.js';
import { createClock } from '../../stand-ins/clock.js';
import { BackgroundSection } from './background-section.jsx';
import { ClockSection } from './clock-section.jsx';
import { Choice, ControlsContext, Toggle } from './fields.jsx';
import { LocationSection } from './location-section.jsx';
import { NotificationsSection } from './notifications-section.jsx';

const SENSORS = { Fingerprint: 'fingerprint', Face: 'face', None: null };
const SCANS = { Recognized: 'success', 'Not recognized': 'failed', Cancelled: 'cancelled', 'Locked out': 'lockout' };

function usePhoneTime(controls) {
  const [clock] = useState(() => createClock(controls));
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 500);

    return () => clearInterval(timer);
  }, [clock]);

  return now;
}

// The app runs in a frame of its own, so that its window size and its dialogs are the phone's.
export function PhoneWithPanel({ controls, name, phoneId }) {
  const screen = useRef(null);
  const now = usePhoneTime(controls);
  const { airplane } = useSyncExternalStore(controls.subscribe, controls.get);

  return (
    <ControlsContext value={controls}>
      <div className="phone-with-panel">
        <div className="frame">
          <div className="status-bar">
            <span>{timeOf(now, TIMEZONE)}</span>
            <span>{airplane ? 'Airplane mode' : 'LTE'}</span>
          </div>
          <iframe ref={screen} src={`phone.html?phone=${phoneId}`} title={name} />
        </div>
        <aside aria-label={`${name} controls`} className="panel">
          <NotificationsSection now={now} />
          <section>
            <h2>{name}</h2>
            <Toggle label="Airplane mode" name="airplane" />
            <Toggle label="Connected, but nothing answers" name="silentNetwork" />
            <Choice label="Sensor" name="biometrics" options={SENSORS} />
            <Choice label="Next scan" name="fingerprint" options={SCANS} />
            <Choice label="Text size" name="textScale" options={{ Normal: 1, 'Large (1.4×)': 1.4 }} />
            <Choice label="Language" name="language" options={{ English: 'en-US', Español: 'es-US' }} />
            <button onClick={() => screen.current.contentWindow.location.reload()}>Restart the app</button>
          </section>
          <BackgroundSection />
          <LocationSection />
          <ClockSection now={now} />
        </aside>
      </div>
    </ControlsContext>
  );
}
