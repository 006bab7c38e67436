import '../browser/register-assets';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../../src/animation/motions/bake-motion';
import { getMotionPreset } from '../../src/catalog/motions';
import { getPuppet } from '../../src/catalog/puppets';
import { createEffectClip } from '../../src/project/audio-clip-operations';
import {
  createPropLayer,
  createPuppetCharacter,
} from '../../src/project/create-node';
import { addNodeMovement } from '../../src/project/node-movement';
import { getButton } from '../browser/controls';
import { openStoredProject, scrubToFrame } from '../browser/editor-flows';
import { test } from '../browser/fixtures';
import {
  buildBubble,
  buildProject,
  buildScene,
  buildTrack,
  buildTransform,
} from '../builders/scenes';
import { captureScreen } from './capture-screen';

function buildPicnicScene() {
  const juniper = createPuppetCharacter(getPuppet('juniper'), {
    x: 600,
    y: 980,
  });
  const mina = createPuppetCharacter(getPuppet('mina'), { x: 1480, y: 1000 });
  const raiseArm = angle => ({
    x: 0,
    y: 0,
    angles: juniper.bones.map(({ role }) =>
      /^left.*Arm$/.test(role) ? -angle : 0,
    ),
  });
  const poseTrack = buildTrack({
    0: raiseArm(0),
    24: raiseArm(30),
    48: raiseArm(55),
    78: raiseArm(20),
    108: raiseArm(0),
  });
  const scene = buildScene({
    background: { kind: 'backdrop', backdropId: 'meadow' },
    nodes: [
      { ...juniper, poseTrack },
      mina,
      createPropLayer('Ball', 'ball', { x: 1050, y: 900 }),
    ],
    cameraTrack: buildTrack({
      0: buildTransform(),
      60: buildTransform(),
      100: buildTransform({ scale: 1.3 }),
    }),
    audioClips: [createEffectClip({ id: 'birds', durationMs: 3000 }, 20)],
    bubbles: [
      buildBubble({
        text: 'Race you to the picnic!',
        bounds: { x: 810, y: 50, width: 480, height: 260 },
        tailX: 820,
        tailY: 440,
        startFrame: 36,
        endFrame: 112,
      }),
    ],
  });
  return addNodeMovement(
    scene,
    'Dance',
    bakeMotion(mina, getMotionPreset('dance'), {
      ...DEFAULT_MOTION_SETTINGS,
      startFrame: 14,
      fps: 24,
    }),
  );
}

test('editor with every kind of track', async ({ page, t }) => {
  await openStoredProject(page, {
    ...buildProject(buildPicnicScene()),
    title: 'The Big Picnic',
  });
  await getButton(page, t('editor.dismissHint')).tap();
  await scrubToFrame(page, 48);
  await captureScreen(page, 'editor-tracks');
});
