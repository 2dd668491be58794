import { demoClients } from '../../seed/roster.js';
import { Choice, Toggle, useControls } from './fields.jsx';

const PLACES = Object.fromEntries([
  ...demoClients.flatMap(({ firstName, lastName, locations }) =>
    locations.map(({ label, lat, lng, door }) => [`${firstName} ${lastName}: ${label}`, door ?? { lat, lng }]),
  ),
  ['Across town', { lat: 39.8954, lng: -82.8853 }],
]);
const ACCURACIES = Object.fromEntries([5, 12, 50, 100, 150, 1000].map((metres) => [`${metres} m`, metres]));
const PERMISSIONS = {
  Allowed: 'granted',
  'Precise Location is off': 'approximate',
  Denied: 'denied',
  'Location is off': 'disabled',
};
const COORDINATES = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

export function LocationSection() {
  const [{ position }, set] = useControls();
  const coordinates = `${position.lat}, ${position.lng}`;

  function move({ target }) {
    const [lat, lng] = target.value.split(',').map(Number);

    if (target.validity.valid) set({ position: { lat, lng } });
  }

  return (
    <section>
      <h2>Location</h2>
      <Choice label="Place" name="position" options={PLACES} />
      <label>
        Position
        <input key={coordinates} required defaultValue={coordinates} pattern={COORDINATES} onBlur={move} />
      </label>
      <Choice label="Accuracy" name="accuracy" options={ACCURACIES} />
      <Choice label="Permission" name="permission" options={PERMISSIONS} />
      <Toggle label="No GPS fix" name="noFix" />
      <Toggle label="Mocked position" name="mocked" />
    </section>
  );
}
