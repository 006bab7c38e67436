import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { findNearestThumb, moveThumb, type SliderScale } from './slider-values';

const DRAG_THRESHOLD = 3;
/** Vertical movement past this distance belongs to the enclosing scroll view. */
const SCROLL_THRESHOLD = 12;

interface SliderGestureOptions {
  values: readonly number[];
  scale: SliderScale;
  isDisabled: boolean;
  /** Converts a horizontal position in the slider to an unclamped value. */
  getValueAt: (x: number) => number;
  onChange: (values: readonly number[]) => void;
  onCommit: (values: readonly number[]) => void;
}

interface SliderGesture {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** Follows the finger during a drag, even if the owner applies only commits. */
  displayedValues: readonly number[];
  /** Changes and commits one thumb in a single step. */
  setThumb: (thumbIndex: number, target: number) => void;
}

interface Drag {
  thumbIndex: number;
  startValues: readonly number[];
  values: readonly number[];
}

export function useSliderGesture({
  values,
  scale,
  isDisabled,
  getValueAt,
  onChange,
  onCommit,
}: SliderGestureOptions): SliderGesture {
  const dragRef = useRef<Drag | null>(null);
  const [draggedValues, setDraggedValues] = useState<readonly number[] | null>(
    null,
  );

  function setThumb(thumbIndex: number, target: number): void {
    const movedValues = moveThumb(values, thumbIndex, target, scale);
    onChange(movedValues);
    onCommit(movedValues);
  }

  function updateDrag(target: number): void {
    const drag = dragRef.current ?? {
      thumbIndex: findNearestThumb(values, target),
      startValues: values,
      values,
    };
    const movedValues = moveThumb(drag.values, drag.thumbIndex, target, scale);
    dragRef.current = { ...drag, values: movedValues };
    if (movedValues[drag.thumbIndex] !== drag.values[drag.thumbIndex]) {
      setDraggedValues(movedValues);
      onChange(movedValues);
    }
  }

  function endDrag(isCancelled: boolean): void {
    const drag = dragRef.current;
    dragRef.current = null;
    setDraggedValues(null);
    if (drag && isCancelled) {
      onChange(drag.startValues);
    } else if (drag) {
      onCommit(drag.values);
    }
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onActivate: event => updateDrag(getValueAt(event.x)),
    onUpdate: event => updateDrag(getValueAt(event.x)),
    onDeactivate: event => endDrag(event.canceled),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    maxDistance: SCROLL_THRESHOLD,
    onActivate: event => {
      const target = getValueAt(event.x);
      setThumb(findNearestThumb(values, target), target);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  return { gesture, displayedValues: draggedValues ?? values, setThumb };
}
