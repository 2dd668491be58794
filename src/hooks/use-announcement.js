import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConcealed } from './use-concealed.js';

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
