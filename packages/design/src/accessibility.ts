import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type Role } from 'react-native';

type GraphicProps =
  { accessible: true; role: Role; 'aria-label': string } | { 'aria-hidden': true };

/** A graphic with a label is announced as one element; without one it is decoration. */
export function labelledAs(role: Role, label: string | undefined): GraphicProps {
  return label ? { accessible: true, role, 'aria-label': label } : { 'aria-hidden': true };
}

/** Speaks a message as it appears. Browsers do so for the alert role, but phones must be asked. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Props for an element whose words are spoken as they change. iOS ignores `aria-live`. */
export function useLiveRegion(words: string | undefined): { 'aria-live': 'polite' } {
  useEffect(() => {
    if (words && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
  return { 'aria-live': 'polite' };
}
