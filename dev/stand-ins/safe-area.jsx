import './safe-area.css';

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

// A tall screen gets an iPhone's notch and home bar, and a short one Android's status bar and three buttons.
const TALL_SCREEN = 800;
const IPHONE = { top: 47, right: 0, bottom: 34, left: 0 };
const ANDROID = { top: 24, right: 0, bottom: 48, left: 0 };

/** A browser has no system bars, so this reports a phone's and draws them over the app. */
export function SafeArea({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= TALL_SCREEN ? IPHONE : ANDROID;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden className={insets === IPHONE ? 'iphone' : 'android'}>
        <div className="system-bar top" style={{ height: insets.top }} />
        <div className="system-bar bottom" style={{ height: insets.bottom }} />
      </div>
    </SafeAreaFrameContext>
  );
}
