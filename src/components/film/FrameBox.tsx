import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fitRect, type Size } from '../../geometry/rect';
import { useMeasuredSize } from '../stage/useMeasuredSize';

interface FrameBoxProps {
  /** Gives the proportions. */
  frameSize: Size;
  maxHeight: number;
  /** Makes the box one image for screen readers. */
  label?: string;
  renderFrame: (size: Size) => ReactNode;
}

/** Centres the largest rounded frame that fits the available width and `maxHeight`. */
export function FrameBox({
  frameSize,
  maxHeight,
  label,
  renderFrame,
}: FrameBoxProps): React.JSX.Element {
  const [size, handleLayout] = useMeasuredSize();
  const boxStyle = {
    aspectRatio: frameSize.width / frameSize.height,
    maxWidth: fitRect(frameSize, { width: Infinity, height: maxHeight }).width,
    // Yoga applies aspectRatio before maxWidth, so the height needs its own limit.
    maxHeight,
  };
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      className="w-full self-center overflow-hidden rounded-card bg-workspace"
      style={boxStyle}
      onLayout={handleLayout}
    >
      <View className="absolute inset-0">{size && renderFrame(size)}</View>
    </View>
  );
}
