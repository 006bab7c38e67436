// The preview has one thread, so only a phone runs the canvas from copies of its worklets. This test does too.
import { Skia } from '@shopify/react-native-skia';
import {
  buildDrawing,
  buildSolidRaster,
  CANVAS_RECT,
  hashRaster,
  INK_STYLE,
  renderRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { getRectCorners } from '../../geometry/rect';
import { selectOutline } from '../document/selection-edits';
import type { Tool } from '../tools/tool';
import { releaseSession } from './canvas-session';
import { drawSession } from './draw-session';
import {
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
  handleStylusPressure,
} from './pointer-input';

const WORKLETS = {
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
  handleStylusPressure,
  drawSession,
  releaseSession,
};

/** Rebuilds each function from the source and closure that the worklets plugin attached to it. */
function copyToRuntime<Value>(value: Value): Value {
  if (typeof value === 'function') {
    const { __initData: initData, __closure: closure } = value as {
      __initData?: { code: string };
      __closure?: object;
    };
    if (initData === undefined) {
      throw new Error(`${value.name} is not a worklet`);
    }
    // eslint-disable-next-line no-new-func
    return new Function(`return (${initData.code}\n)`)().bind({
      __closure: copyToRuntime(closure),
    });
  }
  if (typeof value !== 'object' || value === null || Object.is(value, Skia)) {
    return value;
  }
  return (
    Array.isArray(value)
      ? value.map(copyToRuntime)
      : Object.fromEntries(
          Object.entries(value).map(([name, entry]) => [
            name,
            copyToRuntime(entry),
          ]),
        )
  ) as Value;
}

async function runGesture(
  worklets: typeof WORKLETS,
  tool: Tool,
  startX: number,
) {
  const { session, editor } = new TestCanvas(
    buildDrawing([buildSolidRaster(CANVAS_RECT, '#3399CC')]),
  );
  await editor.applyEdit(drawing =>
    selectOutline(
      drawing,
      getRectCorners({ x: 200, y: 50, width: 100, height: 100 }),
    ),
  );
  session.settings.tool = tool;
  worklets.handlePointerDown(session, { id: 0, x: startX, y: 100, timeMs: 0 });
  worklets.handleStylusPressure(session, 0.7, 0);
  worklets.handlePointerMove(session, {
    id: 0,
    x: startX + 60,
    y: 120,
    timeMs: 16,
  });
  worklets.handlePointerMove(session, { id: 0, x: startX, y: 180, timeMs: 32 });
  const frame = renderRaster(canvas => worklets.drawSession(canvas, session));
  worklets.handlePointerUp(session, { id: 0, x: startX, y: 180, timeMs: 48 });
  worklets.releaseSession(session);
  return {
    pixels: hashRaster(frame),
    eventTypes: session.events.map(event => event.type),
  };
}

test.each<[string, Tool, number]>([
  ['ink', { kind: 'brush', style: INK_STYLE }, 50],
  ['neon', { kind: 'brush', style: { ...INK_STYLE, brushName: 'neon' } }, 50],
  [
    'pastel',
    {
      kind: 'brush',
      style: { ...INK_STYLE, brushName: 'pastel', isSymmetric: true },
    },
    50,
  ],
  ['fill', { kind: 'fill', style: { color: '#FF0000', tolerance: 0 } }, 50],
  ['eyedropper', { kind: 'eyedropper' }, 50],
  ['lasso', { kind: 'lasso' }, 50],
  ['transform', { kind: 'lasso' }, 250],
])(
  'a copied %s gesture behaves like the original',
  async (_name, tool, startX) => {
    expect(await runGesture(copyToRuntime(WORKLETS), tool, startX)).toEqual(
      await runGesture(WORKLETS, tool, startX),
    );
  },
);
