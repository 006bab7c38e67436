import {
  type InkPadController,
  useInkPad,
} from '../../../components/ink-pad/useInkPad';
import { addPoints, type Point, scalePoint } from '../../../geometry/point';
import {
  MOUTH_SHAPES,
  type MouthAttachment,
  type MouthShape,
} from '../../../project/schema/character';
import type { Bitmap } from '../../../project/schema/layer';

type DrawnShapes = MouthAttachment['drawnShapes'];

const PAD_SIZE = { width: 640, height: 440 };
/** The origin of the mouth set. */
export const PAD_CENTER = { x: PAD_SIZE.width / 2, y: PAD_SIZE.height / 2 };

interface MouthPads {
  pads: Record<MouthShape, InkPadController>;
  /** Stores the three drawings. Resolves to null if one is blank. */
  saveShapes: () => Promise<DrawnShapes>;
}

function moveBitmap(bitmap: Bitmap | null, offset: Point): Bitmap | null {
  return (
    bitmap && {
      ...bitmap,
      bounds: { ...bitmap.bounds, ...addPoints(bitmap.bounds, offset) },
    }
  );
}

export function useMouthPads(initialShapes: DrawnShapes): MouthPads {
  const getInitialBitmap = (shape: MouthShape): Bitmap | null =>
    moveBitmap(initialShapes?.[shape] ?? null, PAD_CENTER);
  const pads = {
    closed: useInkPad(PAD_SIZE, getInitialBitmap('closed')),
    mid: useInkPad(PAD_SIZE, getInitialBitmap('mid')),
    open: useInkPad(PAD_SIZE, getInitialBitmap('open')),
  };

  async function saveShapes(): Promise<DrawnShapes> {
    const bitmaps = await Promise.all(
      MOUTH_SHAPES.map(shape => pads[shape].saveBitmap()),
    );
    const [closed, mid, open] = bitmaps.map(bitmap =>
      moveBitmap(bitmap, scalePoint(PAD_CENTER, -1)),
    );
    return closed && mid && open && { closed, mid, open };
  }

  return { pads, saveShapes };
}
