import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `text` whenever it changes from `initialText`, after any current
 * speech. Live regions cannot do this, because iOS has none. Null is not spoken.
 */
export function useAnnouncement(text: string | null, initialText = text): void {
  const previousText = useRef(initialText);
  useEffect(() => {
    if (text !== null && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousText.current = text;
  }, [text]);
}
