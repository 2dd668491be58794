import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. On a phone, the roles alert and status do not do that by themselves. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
