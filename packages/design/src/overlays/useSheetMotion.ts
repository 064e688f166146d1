import { useEffect, useRef } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { timing } from '../tokens/motion';
import { useOverlayShowing } from './Overlay';

const CLOSING_DRAG = 72;

interface SheetMotion {
  /** How far below its resting place the sheet is. */
  drop: SharedValue<number>;
  dragHandlers: ViewProps;
}

/** Slides a sheet in and out with its overlay, and lets a finger pull it down to close it. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const showing = useOverlayShowing();
  const { height } = useWindowDimensions();
  const drop = useSharedValue(height);
  const grabbedAt = useRef(0);

  useEffect(() => {
    drop.set(withTiming(showing ? 0 : height, timing('slow')));
  }, [drop, showing, height]);

  function pulled(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - grabbedAt.current);
  }

  function springBack(): void {
    drop.set(withTiming(0, timing('slow')));
  }

  return {
    drop,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: event => {
        grabbedAt.current = event.nativeEvent.pageY;
      },
      onResponderMove: event => drop.set(pulled(event)),
      onResponderTerminate: springBack,
      onResponderRelease: event => {
        // The owner may keep the sheet open, to ask about unsaved text.
        springBack();
        if (pulled(event) > CLOSING_DRAG) onClose();
      },
    },
  };
}
