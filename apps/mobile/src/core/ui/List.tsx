import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const DRAW_DISTANCE = 250;
/** About as long as a screen takes to slide in. */
const ARRIVAL_MS = 400;
// Otherwise the first screenful is drawn and measured two rows at a time.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList, quick to show its first rows, and kept from throwing when many vanish at once. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={useDrawDistance()}
      keyboardShouldPersistTaps="handled"
      {...props}
      overrideProps={A_SCREENFUL_AT_ONCE}
      // A spare cell can be left holding an index past the new end. A cell that leaves as another
      // enters is still recycled.
      maxItemsInRecyclePool={0}
      CellRendererComponent={Cell}
    />
  );
}

/** How far beyond its edges a list draws rows: not at all, until those in view are on screen. */
function useDrawDistance(): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDistance(DRAW_DISTANCE), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return distance;
}

/** A layout is reported late, by when the index that its handler was made for may be gone. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => latest.current?.(event)} />;
}
