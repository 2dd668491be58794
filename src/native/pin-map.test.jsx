import { act, render, screen } from '@testing-library/react-native';

import { fakeNativeModule } from '#tests/native/native-modules.js';

fakeNativeModule('RNMapsAirModule', {});
const { PinMap } = require('./pin-map.jsx');

const circle = { lat: 40, lng: -75, radiusM: 150, color: '#14606B' };
const pin = { id: 'in', lat: 40.01, lng: -75.02, title: 'Clock in', color: '#17663A' };

test('frames a distant punch and the whole service area', () => {
  render(<PinMap circle={circle} pins={[pin]} />);
  const { region, onMapReady } = screen.root.props;

  act(() => onMapReady({ nativeEvent: {} }));

  expect(region.latitude + region.latitudeDelta / 2).toBeGreaterThan(40.01);
  expect(region.latitude - region.latitudeDelta / 2).toBeLessThan(39.9986);
  expect(region.longitude - region.longitudeDelta / 2).toBeLessThan(-75.02);
  expect(region.longitude + region.longitudeDelta / 2).toBeGreaterThan(-74.9982);
  expect(region.latitudeDelta).toBeLessThan(0.02);

  expect(screen.toJSON().children.map(({ props }) => props)).toMatchObject([
    { center: { latitude: 40, longitude: -75 }, radius: 150 },
    { coordinate: { latitude: 40.01, longitude: -75.02 }, title: 'Clock in' },
  ]);
});

test('draws no map when there is nothing to show', () => {
  render(<PinMap circle={null} pins={[]} />);
  expect(screen.toJSON()).toBeNull();
});
