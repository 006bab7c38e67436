import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useRequiredContext } from '../../app/useRequiredContext';
import type { Rect } from '../../geometry/rect';
import type { Bone } from '../../project/schema/bone';
import type { Character } from '../../project/schema/character';
import type { LoadedImages } from '../../render/render-resources';
import type { HapticType } from '../../services/haptics';
import type { RigView } from './rig-view';

export interface RigSession {
  character: Character;
  /** The part of character space that the canvas shows when it is not zoomed. */
  contentBounds: Rect;
  /** Null until the artwork is decoded. */
  images: LoadedImages | null;
  view: StoreApi<RigView>;
  /** Each edit is one undo step of the open project. It returns false at a limit. */
  editCharacter: (edit: (character: Character) => Character) => boolean;
  editBones: (edit: (bones: Bone[]) => Bone[]) => void;
  triggerHaptic: (type: HapticType) => void;
}

export const RigContext = createContext<RigSession | null>(null);

export function useRig(): RigSession {
  return useRequiredContext(RigContext, 'RigContext');
}

export function useRigView<Selected>(
  selector: (view: RigView) => Selected,
): Selected {
  return useStore(useRig().view, selector);
}
