import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFullSizeFrame } from '../../../animation/evaluate-bubble';
import { useEditor, useProjectFormat } from '../../../app/useEditor';
import {
  type InkPadController,
  useInkPad,
} from '../../../components/ink-pad/useInkPad';
import { useEdit } from '../../../components/hooks/useEdit';
import { useToast } from '../../../components/toast/useToast';
import { removeBubble, saveBubble } from '../../../project/bubble-operations';
import { createId } from '../../../project/create-id';
import { getById } from '../../../project/list-operations';
import type { Bubble } from '../../../project/schema/bubble';
import type { Bitmap } from '../../../project/schema/layer';
import { normalizeLines } from '../../../project/text';
import type { RouteParameters } from '../../../types/routes';
import { createBubble } from '../create-bubble';

const INK_CANVAS_SIZE = { width: 1200, height: 600 };

type InputMode = 'type' | 'handwrite';

export interface BubbleForm {
  /** The bubble as it would be saved. */
  bubble: Bubble;
  inputMode: InputMode;
  inkPad: InkPadController;
  isEmpty: boolean;
  isModified: boolean;
  /** True once the bubble is saved or deleted. */
  isFinished: boolean;
  updateBubble: (changes: Partial<Bubble>) => void;
  setInputMode: (inputMode: InputMode) => void;
  /** Stores the pad's pixels. Resolves to undefined, after a toast, if that fails. */
  storeInk: () => Promise<Bitmap | null | undefined>;
  submitBubble: () => Promise<void>;
  deleteBubble: () => void;
}

export function useBubbleForm(
  parameters: RouteParameters['Bubble'],
): BubbleForm {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const editor = useEditor();
  const format = useProjectFormat();
  const { editScene } = useEdit();
  const [initialBubble] = useState(() => {
    const { scene, selectedNodeId } = editor.store.getState();
    return 'bubbleId' in parameters
      ? getById(scene.bubbles, parameters.bubbleId)
      : createBubble(scene, format, {
          style: parameters.newStyle,
          frame: editor.playhead.getFrame(),
          speakerId: selectedNodeId,
        });
  });
  const [fields, setFields] = useState(initialBubble);
  const [ink, setInk] = useState(initialBubble.ink);
  const [inputMode, setInputMode] = useState<InputMode>(
    ink === null ? 'type' : 'handwrite',
  );
  const [isFinished, setIsFinished] = useState(false);
  // A second press of Save must not add a second undo step.
  const [mergeId] = useState(createId);
  const inkPad = useInkPad(INK_CANVAS_SIZE, initialBubble.ink);
  const isTyped = inputMode === 'type';

  async function storeInk(): Promise<Bitmap | null | undefined> {
    try {
      const bitmap = await inkPad.saveBitmap();
      setInk(bitmap);
      return bitmap;
    } catch {
      showToast({ message: t('bubble.inkFailed'), kind: 'error' });
      return undefined;
    }
  }

  async function submitBubble(): Promise<void> {
    const storedInk = isTyped ? null : await storeInk();
    if (storedInk === undefined) {
      return;
    }
    const bubble = {
      ...fields,
      text: normalizeLines(fields.text),
      ink: storedInk,
    };
    if (editScene(scene => saveBubble(scene, bubble), { mergeId })) {
      // On its first frame the bubble is too small to read.
      if (
        bubble.startFrame > 0 &&
        editor.playhead.getFrame() === bubble.startFrame
      ) {
        const lastFrame = editor.store.getState().scene.durationFrames - 1;
        editor.playhead.seekFrame(
          Math.min(lastFrame, getFullSizeFrame(bubble, format.fps)),
        );
      }
      setIsFinished(true);
    }
  }

  return {
    bubble: { ...fields, ink: isTyped ? null : ink },
    inputMode,
    inkPad,
    isEmpty: isTyped ? normalizeLines(fields.text) === '' : inkPad.isEmpty,
    isModified: fields !== initialBubble || inkPad.isModified,
    isFinished,
    updateBubble: changes => setFields(current => ({ ...current, ...changes })),
    setInputMode,
    storeInk,
    submitBubble,
    deleteBubble: () =>
      setIsFinished(editScene(scene => removeBubble(scene, fields.id))),
  };
}
