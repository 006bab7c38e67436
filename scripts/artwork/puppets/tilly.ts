import { drawBow } from '../motifs/accessories';
import { drawCheeks, drawLashedEyes, drawSmileMouths } from '../rig/face';
import { drawArms, drawLegs } from '../rig/limbs';
import type { Proportions } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildScallop,
  buildSymmetric,
  buildTube,
  CARD,
  drawButton,
  drawCopies,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawSewn,
  drawThread,
  FELT,
  HEART,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const SKIN = '#A3B4DA';
const DARK_SKIN = '#8A9CC9';
const WRINKLE_THREAD = '#66779F';
const PINK = '#F283A5';

const PROPORTIONS: Proportions = {
  neck: { x: 0, y: -156 },
  shoulder: { x: 78, y: -112 },
  hip: { x: 44, y: 12 },
  headLength: 180,
  upperArmLength: 54,
  lowerArmLength: 50,
  upperLegLength: 56,
  lowerLegLength: 50,
};

const BODY = buildSymmetric(
  '0,-172 54,-172 82,-144 92,-96 106,-34 100,40 0,40',
);
const LEOTARD = 'M-110,-120H-56Q0,-84 56,-120H110V50H-110Z';
const HEAD = buildSymmetric(
  '0,-200 66,-200 108,-156 110,-92 112,-24 68,14 0,14',
);
const EAR =
  'M70,-150C104,-226 214,-232 226,-146C234,-88 200,-70 188,-40C172,0 104,-6 72,-58Z';
const EAR_LINING =
  'M92,-138C118,-198 194,-202 202,-142C207,-98 180,-82 168,-54C156,-28 114,-34 92,-70Z';
const TRUNK = 'M0,-92C0,-50 18,-26 56,-26C92,-26 116,-46 118,-80';
const TRUNK_WRINKLES = 'M-9,-94q9,5 18,0M-8,-79q9,5 18,-2M-4,-63q10,3 17,-5';
const SLIPPER = buildSymmetric('0,-14 22,-14 34,4 36,24 38,42 20,42 0,42');
const SLIPPER_RIBBON = 'M-24,-8L24,10M24,-8L-24,10';

function drawTutu(): Markup {
  const tiers = [
    { y: 8, radius: 142, color: '#FBD3DE' },
    { y: -8, radius: 120, color: '#F8AFC6' },
  ];
  return [
    tiers.map(({ y, radius, color }) =>
      drawSewn(
        buildScallop(0, y, radius, { radiusY: 38, lobeCount: 16, bulge: 1.24 }),
        color,
        { thread: FELT.white },
      ),
    ),
    drawPadded(
      buildSymmetric(
        '0,-58 40,-58 80,-58 96,-60 100,-48 98,-40 94,-34 60,-18 30,-16 0,-16',
      ),
      PINK,
    ),
    drawCopies(drawButton(0, 0, 7, FELT.cream, PINK), [
      { x: -56, y: -41 },
      { y: -36 },
      { x: 56, y: -41 },
    ]),
  ];
}

export default {
  order: 9,
  name: 'Tilly',
  species: { en: 'Elephant', de: 'Elefant' },
  proOnly: true,
  cardColor: CARD.butter,
  thumbnailPose: 'dance',
  proportions: PROPORTIONS,
  drawParts: () => ({
    ...drawArms(PROPORTIONS, { color: SKIN, thickness: 1.2 }),
    ...drawLegs(PROPORTIONS, { color: DARK_SKIN, thickness: 1.4 }),
    hand: [
      drawPadded(buildEllipse(0, 12, 25), SKIN),
      drawDots(FELT.cream, [-14, 27, 6], [0, 32, 6.5], [14, 27, 6]),
    ],
    foot: [
      drawPadded(SLIPPER, DARK_SKIN, {
        inlay: drawFill('M-40,4Q0,28 40,4V50H-40Z', PINK),
      }),
      drawThread(SLIPPER_RIBBON, PINK, 5),
    ],
    torso: [
      drawSewn(BODY, SKIN, { inlay: drawFill(LEOTARD, PINK) }),
      applyTransform({ y: -82, scale: 0.62 }, drawFlat(HEART, FELT.cream)),
      drawTutu(),
    ],
    head: [
      drawSewn(HEAD, SKIN),
      drawCheeks(76, -72, 17),
      applyTransform({ x: 34, y: -196, rotation: 14 }, drawBow(PINK)),
    ],
    eyes: drawLashedEyes(54, -112),
    mouths: drawSmileMouths({ x: -36, y: -38, rotation: 20 }),
    appendages: [
      {
        id: 'ear',
        parentId: 'head',
        joint: { x: 92, y: -106 },
        tip: { x: 216, y: -126 },
        maxAngle: 22,
        isPaired: true,
        artwork: [drawSewn(EAR, DARK_SKIN), drawFlat(EAR_LINING, '#F8C3C8')],
      },
      {
        id: 'trunk',
        parentId: 'head',
        joint: { x: 0, y: -92 },
        tip: { x: 118, y: -76 },
        maxAngle: 20,
        isInFront: true,
        artwork: [
          drawSewn(buildTube(TRUNK, 26, 17), '#C3CFEC', {
            thread: WRINKLE_THREAD,
            stitchScale: 0.8,
          }),
          drawThread(TRUNK_WRINKLES, WRINKLE_THREAD, 2.2),
          drawFlat(buildEllipse(118, -86, 12, 7), FELT.blush),
        ],
      },
    ],
  }),
} satisfies PuppetSource;
