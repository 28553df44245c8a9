import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` on mount and when it changes. Neither `role="alert"` nor `aria-live` does
 * that on iOS.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
