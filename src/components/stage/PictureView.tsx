import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../geometry/rect';

interface PictureViewProps extends Size {
  picture: SharedValue<SkPicture>;
}

export function PictureView({
  picture,
  width,
  height,
}: PictureViewProps): React.JSX.Element {
  // New children would make Skia read the picture on the JavaScript thread while the UI thread replaces it.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);
  return (
    // iOS defaults to Display P3, where colour filters and blend modes differ from saved and exported pixels.
    <Canvas colorSpace="srgb" style={{ width, height }}>
      {content}
    </Canvas>
  );
}
