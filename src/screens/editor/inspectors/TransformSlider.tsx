import { storeTransform } from '../../../animation/gesture-edits';
import { sampleTransform } from '../../../animation/sample-transform';
import { getTransformAccessor } from '../../../animation/track-edits';
import { useEditorState } from '../../../app/useEditor';
import { normalizeAngle } from '../../../geometry/angle';
import { updateTrack } from '../../../project/scene-tracks';
import { useEditorContext } from '../editor-context';
import { getCameraZoomRange, limitCameraPan } from '../stage/camera-limits';
import { NODE_SCALE_RANGE } from '../stage/transform-tools';
import { DraftSlider } from './DraftSlider';

interface TransformSliderProps {
  label: string;
  /** Null for the camera. */
  nodeId: string | null;
  property: 'scale' | 'rotation' | 'opacity';
}

export function TransformSlider({
  label,
  nodeId,
  property,
}: TransformSliderProps): React.JSX.Element {
  const { aspect } = useEditorContext().format;
  const background = useEditorState(({ scene }) => scene.background);
  const accessor = getTransformAccessor(nodeId);
  const isAngle = property === 'rotation';
  const displayFactor = isAngle ? 1 : 100;
  const { min, max } = {
    scale: nodeId === null ? getCameraZoomRange(background) : NODE_SCALE_RANGE,
    rotation: { min: -180, max: 180 },
    opacity: { min: 0, max: 1 },
  }[property];
  return (
    <DraftSlider
      label={label}
      unit={isAngle ? '°' : '%'}
      min={min * displayFactor}
      max={max * displayFactor}
      getValue={(scene, frame) => {
        const value = sampleTransform(accessor.getTrack(scene), frame)[
          property
        ];
        return isAngle ? normalizeAngle(value) : value * displayFactor;
      }}
      setValue={(scene, frame, value) =>
        updateTrack(scene, accessor, track => {
          const transform = {
            ...sampleTransform(track, frame),
            [property]: value / displayFactor,
          };
          return storeTransform(
            track,
            frame,
            nodeId === null
              ? limitCameraPan(transform, background, aspect)
              : transform,
          );
        })
      }
    />
  );
}
