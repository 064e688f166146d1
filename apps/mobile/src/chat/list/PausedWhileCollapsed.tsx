import { useIsFocused } from '@react-navigation/native';
import {
  Activity,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * In a browser a covered screen has no size. A list on it would find that all its rows fit, draw
 * every one and lose its place.
 */
export function PausedWhileCollapsed({ children }: PropsWithChildren): ReactElement {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const focused = useIsFocused();
  const [collapsed, setCollapsed] = useState(false);
  const measure = (): void => setCollapsed(!focused && frame.current?.offsetHeight === 0);
  // The layout is reported a frame later, by when the list may have had news.
  useLayoutEffect(measure, [focused]);

  return (
    <View ref={frame} onLayout={measure} style={styles.frame}>
      <Activity mode={collapsed ? 'hidden' : 'visible'}>{children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
