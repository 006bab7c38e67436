import { getPolarPoint } from '../../../src/geometry/angle';
import { drawBeadEyes, drawCheeks, drawMuzzleMouths } from '../rig/face';
import { drawArms, drawBoot, drawLegs, drawPaw } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildStar,
  buildSymmetric,
  CARD,
  drawButton,
  drawDots,
  drawFlat,
  drawPair,
  drawSewn,
  drawThread,
  drawTrimmed,
  FELT,
  THREAD,
  type Appendage,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const FUR = '#F8F0E8';
const FUR_THREAD = '#C9A8B4';
const SUIT_COLOR = '#A58BE0';

const SUIT = buildSymmetric(
  '0,-152 40,-152 62,-138 68,-96 72,-66 80,-40 77,-12 74,22 40,34 0,34',
);
const EAR = buildSymmetric(
  '0,-146 26,-146 38,-100 35,-62 33,-30 24,0 18,16 10,22 6,22 0,22',
);
const EAR_LINING = buildSymmetric(
  '0,-122 14,-122 19,-90 17,-60 15,-30 8,-4 0,0',
);
const HEAD = buildSymmetric(
  '0,-180 68,-180 112,-132 122,-72 128,-14 70,12 0,12',
);
const EYE_PATCH = buildEllipse(56, -88, 32, 35);
const NOSE = buildSymmetric('0,-68 8,-68 14,-67 14,-62 14,-56 5,-50 0,-50');
const FRONT_TOOTH = buildRect(0.4, -1, 7, 9, 2);

function drawTorso(): Markup {
  const belt = [
    drawFlat(buildRect(-79, -26, 158, 22, 9), FELT.plum),
    drawButton(0, -15, 14, FELT.coral),
  ];
  const badge = [
    drawDots(FELT.navy, [0, -70, 29]),
    drawFlat(buildStar(0, -70, 20), FELT.mustard),
  ];
  const collar = drawSewn(buildRect(-62, -146, 124, 36, 17), FELT.mustard, {
    thread: THREAD.amber,
  });
  return [drawSewn(SUIT, SUIT_COLOR), belt, badge, collar];
}

function createEar(id: string, x: number, rotation: number): Appendage {
  const joint = { x, y: -159 };
  return {
    id,
    parentId: 'head',
    joint,
    tip: getPolarPoint(joint, rotation - 90, 130),
    maxAngle: 45,
    artwork: applyTransform(
      { ...joint, rotation, scale: 0.95 },
      drawSewn(EAR, FUR, { thread: FUR_THREAD }),
      drawFlat(EAR_LINING, FELT.blush),
    ),
  };
}

export default {
  order: 8,
  name: 'Nova',
  species: { en: 'Astronaut', de: 'Astronautin' },
  proOnly: true,
  cardColor: CARD.navy,
  thumbnailPose: 'wave',
  proportions: STANDARD_PROPORTIONS,
  drawParts: () => ({
    ...drawArms(STANDARD_PROPORTIONS, { color: SUIT_COLOR }),
    ...drawLegs(STANDARD_PROPORTIONS, { color: SUIT_COLOR }),
    hand: drawPaw(FUR, FELT.blush),
    foot: drawBoot(FELT.mustard, FELT.plum),
    torso: drawTorso(),
    head: [
      drawSewn(HEAD, FUR, { thread: FUR_THREAD }),
      drawFlat(EYE_PATCH, '#DCC7B4'),
      drawCheeks(82, -44),
      drawThread('M0,-54V-40', THREAD.dark, 3.2),
      drawFlat(NOSE, FELT.coral),
    ],
    eyes: drawBeadEyes(52, -82, 14),
    mouths: drawMuzzleMouths(
      { y: -39, scale: 0.9 },
      drawPair(drawTrimmed(FRONT_TOOTH, FELT.white)),
    ),
    appendages: [createEar('rightEar', -44, -10), createEar('leftEar', 48, 24)],
  }),
} satisfies PuppetSource;
