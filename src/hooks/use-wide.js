import { useWindowDimensions } from 'react-native';

import { widths } from '#src/theme/tokens.js';

import { useServices } from './use-services.js';

const LEAST_TABLET_SIDE = 600;

/**
 * Whether the app has its wide layout, as on the desk and on a tablet. Turning a tablet does not change the answer, so
 * its screens stay as they were left.
 */
export function useWide() {
  const { deskLayout } = useServices();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= LEAST_TABLET_SIDE && Math.max(width, height) >= widths.twoPanes;

  return Boolean(deskLayout) || isTablet;
}
