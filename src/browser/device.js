import { dialAddress } from '#domain/typing/dial-address.js';

import app from '../../app.json';

export const device = {
  version: app.version,
  languages: () => [...navigator.languages],
  vibrate: () => {},
  dial: async (number) => void window.open(dialAddress(number), '_blank', 'noopener'),

  // A computer has no maps app to keep the address in, so Directions opens a website.
  openMaps: async (destination) =>
    void window.open(
      `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`,
      '_blank',
      'noopener',
    ),
};
