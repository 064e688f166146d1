import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList, kept from throwing "not enough layouts" when many of its rows vanish at once. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  // A spare cell can be left holding an index past the new end. A cell that leaves as another
  // enters is still recycled.
  return <FlashList {...props} maxItemsInRecyclePool={0} CellRendererComponent={Cell} />;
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
