import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../geometry/scalar';
import {
  clampDragOffset,
  findDropIndex,
  type ReorderDrag,
  sumHeights,
} from './reorder-layout';

const AUTO_SCROLL_INTERVAL_MS = 16;
const AUTO_SCROLL_STEP = 8;

export interface ReorderController {
  drag: ReorderDrag | null;
  /** The dragged item's distance from its own position, including any scrolling. */
  dragOffset: SharedValue<number>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  setHeaderHeight: (height: number) => void;
  startDrag: (fromIndex: number) => void;
  moveDrag: (translation: number) => void;
  endDrag: (isCancelled: boolean) => void;
}

interface DragGesture {
  fromIndex: number;
  toIndex: number;
  heights: number[];
  startScrollOffset: number;
  translation: number;
}

/** Tracks one drag, and scrolls while the dragged item is past an edge of the viewport. */
export function useReorderDrag(
  getHeights: () => number[],
  onReorder: (fromIndex: number, toIndex: number) => void,
): ReorderController {
  const scrollViewRef = useRef<ScrollView>(null);
  const metrics = useRef({
    scrollOffset: 0,
    viewportHeight: 0,
    contentHeight: 0,
    headerHeight: 0,
  }).current;
  const gestureRef = useRef<DragGesture | null>(null);
  const dragOffset = useSharedValue(0);
  const [drag, setDrag] = useState<ReorderDrag | null>(null);

  function getOffset({
    heights,
    fromIndex,
    translation,
    startScrollOffset,
  }: DragGesture): number {
    return clampDragOffset(
      heights,
      fromIndex,
      translation + metrics.scrollOffset - startScrollOffset,
    );
  }

  function startDrag(fromIndex: number): void {
    const heights = getHeights();
    gestureRef.current = {
      fromIndex,
      toIndex: fromIndex,
      heights,
      startScrollOffset: metrics.scrollOffset,
      translation: 0,
    };
    dragOffset.set(0);
    setDrag({ fromIndex, toIndex: fromIndex, itemHeight: heights[fromIndex] });
  }

  function moveDrag(translation: number): void {
    const gesture = gestureRef.current;
    if (!gesture) {
      return;
    }
    gesture.translation = translation;
    const offset = getOffset(gesture);
    dragOffset.set(offset);
    const toIndex = findDropIndex(gesture.heights, gesture.fromIndex, offset);
    if (toIndex !== gesture.toIndex) {
      gesture.toIndex = toIndex;
      setDrag(current => current && { ...current, toIndex });
    }
  }

  function endDrag(isCancelled: boolean): void {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    setDrag(null);
    if (gesture && !isCancelled && gesture.toIndex !== gesture.fromIndex) {
      onReorder(gesture.fromIndex, gesture.toIndex);
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const gesture = gestureRef.current;
    if (!gesture) {
      return;
    }
    const { heights, fromIndex, translation } = gesture;
    const top =
      metrics.headerHeight +
      sumHeights(heights.slice(0, fromIndex)) +
      getOffset(gesture) -
      metrics.scrollOffset;
    const isPastEdge =
      translation < 0
        ? top < 0
        : top + heights[fromIndex] > metrics.viewportHeight;
    if (isPastEdge) {
      const maxScrollOffset = Math.max(
        0,
        metrics.contentHeight - metrics.viewportHeight,
      );
      metrics.scrollOffset = clampNumber(
        metrics.scrollOffset + Math.sign(translation) * AUTO_SCROLL_STEP,
        0,
        maxScrollOffset,
      );
      scrollViewRef.current?.scrollTo({
        y: metrics.scrollOffset,
        animated: false,
      });
      moveDrag(translation);
    }
  });
  const isDragging = drag !== null;
  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(() => scrollAtEdge(), AUTO_SCROLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isDragging]);

  return {
    drag,
    dragOffset,
    startDrag,
    moveDrag,
    endDrag,
    setHeaderHeight: height => {
      metrics.headerHeight = height;
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: AUTO_SCROLL_INTERVAL_MS,
      onScroll: event => {
        // During a drag, scroll events lag behind the offsets that scrollAtEdge sets.
        if (!gestureRef.current) {
          metrics.scrollOffset = event.nativeEvent.contentOffset.y;
        }
      },
      onLayout: event => {
        metrics.viewportHeight = event.nativeEvent.layout.height;
      },
      onContentSizeChange: (_width, height) => {
        metrics.contentHeight = height;
      },
    },
  };
}
