import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Point } from '../../geometry/point';
import type { Character, MouthShape } from '../../project/schema/character';
import type { Pose } from '../../project/schema/track';
import type { FacePart } from '../../rig/face-placement';
import type { PoseHandle } from '../../rig/pose-handles';

export type RigMode = 'build' | 'test' | 'face';
type BuildTool = 'add' | 'move';

/** What the screen shows besides the document. None of it is saved or undone. */
export interface RigView {
  mode: RigMode;
  tool: BuildTool;
  selectedHandle: PoseHandle | null;
  /** Shown in place of the stored character during a gesture. Only its bones and face are current. */
  draftCharacter: Character | null;
  /** In character space. */
  magnifiedPoint: Point | null;
  /** Null for the rest pose. */
  testPose: Pose | null;
  facePart: FacePart;
  previewedMouthShape: MouthShape;
}

export const NO_DRAFT = { draftCharacter: null, magnifiedPoint: null };

export function createRigView(
  character: Character,
  mode: RigMode,
): StoreApi<RigView> {
  return createStore<RigView>(() => ({
    ...NO_DRAFT,
    mode,
    tool: character.bones.length === 0 ? 'add' : 'move',
    selectedHandle: null,
    testPose: null,
    facePart: 'mouth',
    previewedMouthShape: 'closed',
  }));
}

export function setRigMode(view: StoreApi<RigView>, mode: RigMode): void {
  view.setState({ mode, testPose: null, previewedMouthShape: 'closed' });
}
