import { drawCrown } from '../motifs/accessories';
import { drawCheeks, drawMouthCavity, drawWideEyes } from '../rig/face';
import { drawArms, drawLegs } from '../rig/limbs';
import type { Proportions } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRoundedPolygon,
  buildSymmetric,
  buildTube,
  CARD,
  drawCopies,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStripes,
  drawThread,
  drawTrimmed,
  FELT,
  THREAD,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const SKIN = '#1FA590';
const SPOT_COLOR = '#5CC7AE';
const LIGHT_SKIN = '#E3F0A8';

const PROPORTIONS: Proportions = {
  neck: { x: 0, y: -130 },
  shoulder: { x: 46, y: -98 },
  hip: { x: 30, y: 4 },
  headLength: 125,
  upperArmLength: 66,
  lowerArmLength: 62,
  upperLegLength: 90,
  lowerLegLength: 86,
};

const BODY = buildSymmetric(
  '0,-146 30,-146 50,-128 54,-92 58,-60 68,-36 64,-10 60,20 34,30 0,30',
);
const SWIMSUIT = buildSymmetric(
  '0,-88 14,-88 22,-104 22,-134 26,-136 32,-134 36,-132 38,-104 44,-84 57,-78 62,-54 70,-30 65,4 44,8 26,34 0,34',
);
const HEAD = buildSymmetric(
  '0,-128 12,-128 22,-127 32,-126 26,-200 130,-200 122,-108 142,-94 154,-76 154,-56 154,-8 80,14 0,14',
);
const CHIN = 'M-160,-58Q0,-16 160,-58V20H-160Z';
const NOSTRIL = buildEllipse(13, -88, 3.5, 5);
const SMILE = 'M-84,-62Q0,-8 84,-62M-90,-56l11,-12M90,-56l-11,-12';
const MID_MOUTH = buildSymmetric(
  '0,-54 30,-54 58,-58 80,-64 72,-36 36,-24 0,-24',
);
const OPEN_MOUTH = buildSymmetric(
  '0,-62 30,-62 60,-64 84,-70 82,-22 42,-4 0,-4',
);
const FLIPPER = buildRoundedPolygon(
  '-14,-14 12,-14 80,26 46,26 38,38 14,28 -16,38',
  9,
);

function drawFrogHand(): Markup {
  const finger = [
    drawFlat(buildTube('M0,0V30', 7, 5.5), SKIN),
    drawDots(FELT.orange, [0, 32, 8.5]),
  ];
  return [
    drawCopies(finger, [
      { y: 8, rotation: -44 },
      { y: 10 },
      { y: 8, rotation: 42 },
    ]),
    drawPadded(buildEllipse(0, 7, 17), SKIN),
  ];
}

function drawHead(): Markup {
  return [
    drawSewn(HEAD, SKIN, {
      thread: LIGHT_SKIN,
      inlay: drawFill(CHIN, LIGHT_SKIN),
    }),
    drawDots(SPOT_COLOR, [0, -108, 5], [-16, -112, 3.5], [16, -112, 3.5]),
    drawCheeks(118, -62, 19),
    drawPair(drawTrimmed(NOSTRIL, '#0F5550')),
  ];
}

export default {
  order: 6,
  name: 'Figaro',
  species: { en: 'Frog prince', de: 'Froschkönig' },
  proOnly: false,
  cardColor: CARD.butter,
  thumbnailPose: 'dance',
  proportions: PROPORTIONS,
  drawParts: () => ({
    ...drawArms(PROPORTIONS, {
      color: SKIN,
      thickness: 0.72,
      thread: LIGHT_SKIN,
    }),
    ...drawLegs(PROPORTIONS, {
      color: '#178F82',
      thickness: 0.78,
      thread: LIGHT_SKIN,
    }),
    hand: drawFrogHand(),
    foot: [
      drawPadded(FLIPPER, SKIN),
      drawDots(FELT.orange, [-12, 32, 10], [36, 32, 10], [72, 25, 10]),
    ],
    torso: [
      drawPadded(BODY, SKIN),
      drawPadded(SWIMSUIT, FELT.cream, {
        inlay: drawStripes(FELT.coral, { top: -120, count: 7, period: 24 }),
      }),
    ],
    head: drawHead(),
    eyes: drawWideEyes(77, -134, 30, SPOT_COLOR),
    mouths: {
      closed: drawThread(SMILE, THREAD.dark, 4.4),
      mid: drawMouthCavity(MID_MOUTH, buildEllipse(0, -22, 34, 16)),
      open: drawMouthCavity(OPEN_MOUTH, buildEllipse(0, -6, 44, 28)),
    },
    appendages: [
      {
        id: 'crown',
        parentId: 'head',
        joint: { x: 0, y: -122 },
        tip: { x: 0, y: -196 },
        maxAngle: 20,
        isInFront: true,
        artwork: applyTransform({ y: -124, scale: 0.56 }, drawCrown()),
      },
    ],
  }),
} satisfies PuppetSource;
