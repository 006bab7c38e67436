import type { TouchHandlers } from '../../../components/stage/touch-tracker';
import type { Size } from '../../../geometry/rect';
import type { EditorContext } from '../editor-context';
import type { PuppetrySession } from '../puppetry/puppetry-session';
import { beginPuppetDrag } from '../puppetry/puppetry-tool';
import { createStageModel, findNodeAt } from './stage-model';

/** The stage's touches while a panel is open: a tap selects a character, and a drag performs in a running take. */
export function createPanelTouchHandlers(
  context: EditorContext,
  size: Size,
  session: PuppetrySession,
): TouchHandlers {
  return {
    onTap: point => {
      const node = findNodeAt(createStageModel(context, size), point);
      if (node?.kind === 'character') {
        context.editor.selectNode(node.id);
      }
    },
    beginDrag: startPoint =>
      session.take &&
      beginPuppetDrag(
        session.take,
        createStageModel(context, size),
        startPoint,
      ),
  };
}
