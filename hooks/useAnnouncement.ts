import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells screen readers each time `text` changes after mounting. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const announcedText = useRef(text);
  useEffect(() => {
    if (text !== null && text !== announcedText.current) AccessibilityInfo.announceForAccessibility(text);
    announcedText.current = text;
  }, [text]);
}
