import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConcealed } from './use-concealed.js';
import { useStableCallback } from './use-stable-callback.js';

/**
 * Speaks a message when it appears. On a phone, the roles alert and status do not do that by themselves. A message that appears
 * under the lock waits until the app is unlocked, since it may name a client.
 */
export function useAnnouncement(message) {
  const concealed = useConcealed();
  const spoken = useRef(null);

  useEffect(() => {
    if (concealed || message === spoken.current) return;
    spoken.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [concealed, message]);
}

/** Gives a function that speaks the outcome of an action, unless the app has locked meanwhile. The function never changes. */
export function useAnnouncer() {
  const concealed = useConcealed();

  return useStableCallback((message) => {
    if (!concealed) AccessibilityInfo.announceForAccessibility(message);
  });
}
