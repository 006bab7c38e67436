import { useEffect } from 'react';
import type { MouthShape } from '../../../project/schema/character';
import { useRig } from '../rig-context';

const PREVIEW_SHAPES: MouthShape[] = [
  'mid',
  'open',
  'mid',
  'closed',
  'open',
  'mid',
  'closed',
];
const SHAPE_DURATION_MS = 160;

/** Plays the mouth's shapes once whenever another mouth is chosen. */
export function useTalkingPreview(): void {
  const { character, view } = useRig();
  const mouthSource = character.mouth?.drawnShapes ?? character.mouth?.setId;
  useEffect(() => {
    const timers = PREVIEW_SHAPES.map((previewedMouthShape, index) =>
      setTimeout(
        () => view.setState({ previewedMouthShape }),
        (index + 1) * SHAPE_DURATION_MS,
      ),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [view, mouthSource]);
}
