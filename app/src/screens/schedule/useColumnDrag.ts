import { scheduleSizes } from '@/theme/schedule';
import { sum } from 'lodash-es';
import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

interface Press<Item> {
  item: Item;
  sourceIndex: number;
  pageX: number;
  pageY: number;
}

export interface ColumnDrag<Item> {
  /** For the view that holds every column. It follows the pointer, because a quick drag leaves its item at once. */
  containerHandlers: GestureResponderHandlers;
  /** For the view around a draggable item in column `sourceIndex`. */
  getItemHandlers(item: Item, sourceIndex: number): GestureResponderHandlers;
  /** Null unless an item is being dragged. */
  active: { item: Item; sourceIndex: number; targetIndex: number } | null;
  offset: Animated.ValueXY;
}

/** Drags an item sideways between columns. `onDrop` runs only if the item's centre ends in another column. */
export function useColumnDrag<Item>(
  columnWidths: readonly number[],
  onDrop: (item: Item, targetIndex: number) => void,
): ColumnDrag<Item> {
  const press = useRef<Press<Item> | null>(null);
  const [offset] = useState(() => new Animated.ValueXY());
  const [active, setActive] = useState<ColumnDrag<Item>['active']>(null);

  const findTargetIndex = ({ sourceIndex, pageX }: Press<Item>, { nativeEvent }: GestureResponderEvent): number => {
    const getRightEdge = (index: number): number => sum(columnWidths.slice(0, index + 1));
    const centreX = getRightEdge(sourceIndex) - columnWidths[sourceIndex] / 2 + nativeEvent.pageX - pageX;
    const targetIndex = columnWidths.findIndex((_width, index) => centreX < getRightEdge(index));
    return targetIndex === -1 ? columnWidths.length - 1 : targetIndex;
  };

  const followPointer = (event: GestureResponderEvent): void => {
    if (!press.current) return;
    const { item, sourceIndex, pageX, pageY } = press.current;
    offset.setValue({ x: event.nativeEvent.pageX - pageX, y: event.nativeEvent.pageY - pageY });
    const targetIndex = findTargetIndex(press.current, event);
    if (targetIndex !== active?.targetIndex) setActive({ item, sourceIndex, targetIndex });
  };

  const endDrag = (): void => {
    press.current = null;
    // Deferred, because a browser follows the release with a click, which the dragged item must ignore.
    setTimeout(() => {
      offset.setValue({ x: 0, y: 0 });
      setActive(null);
    }, 0);
  };

  const containerHandlers: GestureResponderHandlers = {
    onStartShouldSetResponderCapture() {
      press.current = null;
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent }) =>
      press.current !== null && Math.abs(nativeEvent.pageX - press.current.pageX) > scheduleSizes.dragThreshold,
    onResponderGrant(event) {
      followPointer(event);
      // On Android, true stops an enclosing scroll view from taking the gesture.
      return true;
    },
    onResponderMove: followPointer,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: endDrag,
    onResponderRelease(event) {
      const released = press.current;
      endDrag();
      if (!released) return;
      const targetIndex = findTargetIndex(released, event);
      if (targetIndex !== released.sourceIndex) onDrop(released.item, targetIndex);
    },
  };

  const getItemHandlers = (item: Item, sourceIndex: number): GestureResponderHandlers => ({
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      press.current = { item, sourceIndex, pageX, pageY };
      return false;
    },
  });

  return { containerHandlers, getItemHandlers, active, offset };
}
