import { View } from 'react-native';

const METRES_PER_DEGREE = 111_320;
const SMALLEST_REACH_M = 50;
const GRID = [-280, -210, -140, -70, 0, 70, 140, 210, 280];
const LINES = GRID.map((at) => `M${at} -400V400M-400 ${at}H400`).join('');
const PIN = 'M0 0C-3-8-9-12-9-19a9 9 0 0 1 18 0C9-12 3-8 0 0Z';

// Pins and circle are to scale on a plain grid, with north up. No map is fetched, so no other site learns of a client's home.
export function PinMap({ pins, circle, style }) {
  const centre = circle ?? pins[0];
  const points = pins.map((pin) => ({
    ...pin,
    east: (pin.lng - centre.lng) * METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180),
    south: (centre.lat - pin.lat) * METRES_PER_DEGREE,
  }));
  const distances = points.map(({ east, south }) => Math.hypot(east, south));
  const scale = 70 / Math.max(SMALLEST_REACH_M, circle?.radiusM ?? 0, ...distances);

  return (
    <View style={[styles.ground, style]}>
      <svg aria-hidden style={styles.drawing} viewBox="-100 -100 200 200">
        <path d={LINES} stroke="#FFFFFF" />
        {circle ? (
          <circle fill={circle.color} fillOpacity={0.15} r={circle.radiusM * scale} stroke={circle.color} />
        ) : null}
        {points.map(({ id, east, south, title, color }) => (
          <g key={id} data-testid="map-pin" transform={`translate(${east * scale} ${south * scale})`}>
            <title>{title}</title>
            <path d={PIN} fill={color} stroke="#FFFFFF" />
            <circle cy={-19} fill="#FFFFFF" r={3.5} />
          </g>
        ))}
      </svg>
    </View>
  );
}

const styles = {
  ground: { backgroundColor: '#E8EDE6', overflow: 'hidden' },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
};
