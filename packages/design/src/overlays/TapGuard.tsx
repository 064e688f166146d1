import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read and choose. */
const GUARD_MS = 500;

/**
 * Briefly covers controls that have just appeared, so that they ignore a tap meant for what was
 * there before. Render it after them, with a new `key` whenever they are replaced.
 */
export function TapGuard(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone leaves out a view that draws nothing, unless told to keep it.
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
