import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useEditorState } from '../../../app/useEditor';
import {
  addNodeMovement,
  type NodeMovement,
} from '../../../project/node-movement';
import { useEditorContext } from '../editor-context';
import { NO_DRAFT } from '../editor-view';
import { playRange } from '../play-range';

/** Loops `movement` on the stage as a draft. With Reduce Motion it plays once. */
export function useMotionPreview(movement: NodeMovement): void {
  const { view, format } = useEditorContext();
  const editedScene = useEditorState(state => state.scene);
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      const scene = addNodeMovement(editedScene, '', movement);
      const { startFrame, poses } = movement;
      function startPreview(): () => void {
        return playRange({
          startFrame,
          endFrame: startFrame + poses.length - 1,
          fps: format.fps,
          onFrame: frame => view.draft.setState({ scene, frame }),
          onEnd: () => {
            if (!isMotionReduced) {
              stopPreview = startPreview();
            }
          },
        });
      }
      let stopPreview = startPreview();
      return () => {
        stopPreview();
        view.draft.setState(NO_DRAFT);
      };
    }, [editedScene, format.fps, isMotionReduced, movement, view]),
  );
}
