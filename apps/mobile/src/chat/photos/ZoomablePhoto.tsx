import { IconButton, spacing } from '@hereabouts/design';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  followFingers,
  keptOnStage,
  scaleAround,
  WHOLE,
  type Point,
  type Size,
  type Zoom,
} from './zoom';

const TAPPED_SCALE = 2.5;
const DOUBLE_TAP = { ms: 300, distance: 40 };

interface ZoomablePhotoProps {
  uri: string;
  size: Size;
  label: string;
}

/** Pinch, drag and double-tap it, or use its button. */
export function ZoomablePhoto({ uri, size, label }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('photos');
  const view = useRef<ComponentRef<typeof View>>(null);
  const stage = useRef({ left: 0, top: 0, width: 1, height: 1 });
  const fingers = useRef<Point[]>([]);
  const lastTouch = useRef<Point & { at: number }>(undefined);
  const [{ x, y, scale }, setZoom] = useState(WHOLE);

  function measure(): void {
    view.current?.measure((_x, _y, width, height, left, top) => {
      stage.current = { left, top, width, height };
    });
  }

  function fingersOf({ nativeEvent }: GestureResponderEvent): Point[] {
    const { left, top, width, height } = stage.current;
    return nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - left - width / 2,
      y: pageY - top - height / 2,
    }));
  }

  const change = (next: (zoom: Zoom) => Zoom): void =>
    setZoom(zoom => keptOnStage(next(zoom), size, stage.current));
  const toggle = (spot: Point): void =>
    change(zoom => (zoom.scale > 1 ? WHOLE : scaleAround(zoom, TAPPED_SCALE, spot)));

  function onTouch(event: GestureResponderEvent): void {
    fingers.current = fingersOf(event);
    const { pageX, pageY, timestamp: at } = event.nativeEvent;
    const last = lastTouch.current;
    const isSecond =
      last &&
      at - last.at < DOUBLE_TAP.ms &&
      Math.hypot(pageX - last.x, pageY - last.y) < DOUBLE_TAP.distance;
    lastTouch.current = isSecond ? undefined : { x: pageX, y: pageY, at };
    if (isSecond) toggle(fingers.current[0] ?? WHOLE);
  }

  function onMove(event: GestureResponderEvent): void {
    const [before, after] = [fingers.current, fingersOf(event)];
    fingers.current = after;
    change(zoom => followFingers(zoom, before, after));
  }

  return (
    <View style={styles.stage}>
      <View
        ref={view}
        onLayout={measure}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onTouch}
        onResponderMove={onMove}
        style={styles.stage}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode only as many pixels as fit the screen.
          resizeMethod="scale"
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ translateX: x }, { translateY: y }, { scale }] },
          ]}
        />
      </View>
      <IconButton
        variant="filled"
        icon={scale > 1 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(scale > 1 ? 'zoomOut' : 'zoomIn')}
        onPress={() => toggle(WHOLE)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  button: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
