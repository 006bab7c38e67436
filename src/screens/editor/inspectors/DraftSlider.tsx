import { Slider } from '../../../components/slider/Slider';
import { clampNumber, roundNumber } from '../../../geometry/scalar';
import type { Scene } from '../../../project/schema/scene';
import { useEditorContext } from '../editor-context';
import { NO_DRAFT } from '../editor-view';
import { useLiveValue } from '../hooks/useLiveValue';

interface DraftSliderProps {
  label: string;
  unit: '%' | '°';
  min: number;
  max: number;
  getValue: (scene: Scene, frame: number) => number;
  setValue: (scene: Scene, frame: number, value: number) => Scene;
}

/** Edits a whole number at the playhead: a draft while it is dragged, and one edit at the end. */
export function DraftSlider({
  label,
  unit,
  min,
  max,
  getValue,
  setValue,
}: DraftSliderProps): React.JSX.Element {
  const { editor, view, editScene } = useEditorContext();
  const getSliderValue = (scene: Scene, frame: number): number =>
    clampNumber(roundNumber(getValue(scene, frame), 0), min, max);
  const value = useLiveValue(getSliderValue);

  function handleChange(nextValue: number): void {
    editor.playhead.pausePlayback();
    const { scene } = editor.store.getState();
    const frame = editor.playhead.getFrame();
    // A cancelled drag reports the starting value, which removes the draft.
    view.draft.setState({
      scene:
        nextValue === getSliderValue(scene, frame)
          ? null
          : setValue(scene, frame, nextValue),
    });
  }

  function handleCommit(nextValue: number): void {
    view.draft.setState(NO_DRAFT);
    editScene(scene => setValue(scene, editor.playhead.getFrame(), nextValue));
  }

  return (
    <Slider
      label={label}
      min={min}
      max={max}
      value={value}
      formatValue={number => `${number}${unit}`}
      onChange={handleChange}
      onCommit={handleCommit}
    />
  );
}
