import MapView, { Circle, Marker } from 'react-native-maps';

import { regionAround } from './map-region.js';

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export function PinMap({ pins, circle, style }) {
  const places = circle ? [...pins, circle] : pins;

  if (places.length === 0) return null;

  // The map cannot be dragged, so that the page around it can scroll.
  return (
    <MapView
      moveOnMarkerPress={false}
      pitchEnabled={false}
      region={regionAround(places)}
      rotateEnabled={false}
      scrollEnabled={false}
      style={style}
      toolbarEnabled={false}
      userInterfaceStyle="light"
    >
      {circle ? (
        <Circle center={coordinateOf(circle)} radius={circle.radiusM} strokeColor={circle.color} strokeWidth={2} />
      ) : null}
      {pins.map((pin) => (
        <Marker key={pin.id} coordinate={coordinateOf(pin)} pinColor={pin.color} title={pin.title} />
      ))}
    </MapView>
  );
}
