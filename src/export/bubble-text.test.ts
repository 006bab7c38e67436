import {
  createExportContext,
  SMALL_FRAME_SIZE,
} from '../../test/builders/export-context';
import {
  buildBubble,
  buildProject,
  buildScene,
} from '../../test/builders/scenes';
import { FrameRenderer } from './frame-renderer';

/** A private-use character, which no font has. */
const MISSING_CHARACTER = '\u{10FFFD}';

async function exportBubbleFrame(text) {
  const project = buildProject(
    buildScene({ bubbles: [buildBubble({ text })] }),
  );
  const renderer = new FrameRenderer(await createExportContext(), project, {
    size: SMALL_FRAME_SIZE,
  });
  return Buffer.from(await renderer.renderFrame(24));
}

test.each(['م', '猫', 'ね', '🦊'])(
  'T1: an exported bubble has a glyph for %s',
  async text => {
    const frame = await exportBubbleFrame(text);
    expect(frame.equals(await exportBubbleFrame(''))).toBe(false);
    expect(frame.equals(await exportBubbleFrame(MISSING_CHARACTER))).toBe(
      false,
    );
  },
);
