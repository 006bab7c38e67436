import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { StrokeStyle } from '../../../drawing/stroke/live-stroke';
import { createPaperGrain } from '../../../drawing/stroke/paper-grain';
import { renderBrushSample } from '../preview-images';

interface BrushPreviewProps {
  style: StrokeStyle;
}

export function BrushPreview({
  style: { brushName, color, size, opacity },
}: BrushPreviewProps): React.JSX.Element {
  const paperGrain = useRef<SkImage | null>(null);
  const uri = useMemo(
    () =>
      renderBrushSample(
        { brushName, color, size, opacity },
        () => (paperGrain.current ??= createPaperGrain()),
      ),
    [brushName, color, size, opacity],
  );
  useEffect(
    () => () => {
      paperGrain.current?.dispose();
      paperGrain.current = null;
    },
    [],
  );
  return (
    <View className="overflow-hidden rounded-full border border-separator bg-paper">
      <Image source={{ uri }} fadeDuration={0} style={styles.sample} />
    </View>
  );
}

const styles = StyleSheet.create({ sample: { width: 60, height: 30 } });
