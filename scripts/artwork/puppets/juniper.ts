import { drawBeadEyes, drawCheeks, drawMuzzleMouths } from '../rig/face';
import { drawArms, drawFoot, drawLegs, drawPaw } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildRepeated,
  buildSymmetric,
  CARD,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawPlastic,
  drawSewn,
  drawStripes,
  drawThread,
  FELT,
  THREAD,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const DARK_FUR = '#5B3830';

const TAIL =
  'M-20,-18C-60,0 -92,-10 -108,-44C-122,-78 -160,-112 -218,-108C-208,-90 -214,-68 -212,-40C-208,30 -150,68 -92,56C-58,50 -32,30 -14,10Z';
const TAIL_TIP =
  'M-218,-108C-180,-111 -148,-96 -128,-74C-138,-72 -146,-70 -154,-66C-150,-56 -149,-48 -150,-38C-162,-42 -170,-42 -180,-42C-178,-30 -179,-22 -183,-12C-194,-16 -202,-20 -211,-26C-215,-60 -208,-90 -218,-108Z';
const BODY = buildSymmetric(
  '0,-152 40,-152 62,-138 68,-96 72,-66 82,-40 78,-12 74,22 40,34 0,34',
);
const BELLY = buildSymmetric('0,-122 30,-122 50,-70 50,-32 50,2 28,16 0,16');
const BELLY_FUR = 'M-22,-38l5,8l5,-8M-6,-16l5,8l5,-8';
const SCARF = buildSymmetric(
  '0,-150 30,-150 52,-156 64,-150 74,-142 72,-126 62,-118 44,-104 20,-99 0,-99',
);
const EAR =
  'M26,-172C40,-224 78,-268 116,-280C142,-240 142,-170 112,-118C80,-96 24,-124 26,-172Z';
const EAR_LINING =
  'M54,-160C62,-196 84,-224 106,-236C120,-208 118,-170 100,-130Z';
const EAR_CENTER =
  'M72,-154C76,-182 88,-200 101,-210C108,-192 107,-166 96,-138Z';
const EAR_TIP =
  'M72,-252C86,-266 102,-277 117,-281C127,-265 133,-247 135,-227C126,-232 121,-238 116,-246C110,-243 104,-243 98,-252C90,-248 82,-248 72,-252Z';
const TUFT =
  'M-24,-178C-26,-194 -20,-204 -12,-210C-10,-202 -6,-198 -2,-196C2,-208 10,-214 20,-216C17,-204 22,-192 24,-178Z';
const JAW_POINTS =
  '151,-64 145,-60 137,-58 140,-53 143,-49 146,-44 112,-8 58,14 0,14';
const HEAD = buildSymmetric(
  `0,-190 62,-190 108,-162 121,-114 125,-97 137,-82 155,-72 ${JAW_POINTS}`,
);
const FACE_MASK = buildSymmetric(
  `0,-56 16,-58 20,-82 29,-101 42,-128 82,-127 102,-102 116,-85 134,-78 155,-72 ${JAW_POINTS}`,
);
const NOSE = buildSymmetric('0,-70 10,-70 18,-68 18,-61 18,-53 7,-45 0,-45');

function drawTorso(): Markup {
  const fringe = buildRepeated(
    5,
    index => `M${-13 + index * 6.5},66l${index - 2},15`,
  );
  const scarfEnd = drawPadded(buildRect(-18, 0, 36, 70, 7), FELT.teal, {
    inlay: drawStripes(FELT.cream, {
      top: 34,
      count: 2,
      period: 14,
      thickness: 6,
    }),
  });
  return [
    drawSewn(BODY, FELT.orange),
    drawFlat(BELLY, FELT.cream, { thread: THREAD.tan }),
    drawThread(BELLY_FUR, THREAD.tan, 2.2),
    applyTransform(
      { x: 16, y: -118, rotation: -11 },
      drawThread(fringe, FELT.mustard, 3.6),
      scarfEnd,
    ),
    drawSewn(SCARF, FELT.teal),
  ];
}

function drawHead(): Markup {
  const eyebrow = applyTransform(
    { x: 56, y: -139, rotation: 12 },
    drawFlat(buildEllipse(0, 0, 13, 7.5), FELT.cream),
  );
  const nose = [
    drawThread('M0,-48V-32', THREAD.dark, 3.4),
    drawPlastic(NOSE),
    drawFill(buildEllipse(-5, -64, 6, 2.5), '#FFFFFF', 0.6),
  ];
  return [
    drawPadded(TUFT, FELT.orange),
    drawSewn(HEAD, FELT.orange),
    drawFlat(FACE_MASK, FELT.cream, { thread: THREAD.tan, inset: 6.5 }),
    drawCheeks(90, -50),
    drawPair(eyebrow),
    nose,
  ];
}

export default {
  order: 1,
  name: 'Juniper',
  species: { en: 'Fox', de: 'Fuchs' },
  proOnly: false,
  cardColor: CARD.mint,
  thumbnailPose: 'wave',
  proportions: STANDARD_PROPORTIONS,
  drawParts: () => ({
    ...drawArms(STANDARD_PROPORTIONS, { color: '#F58A3C' }),
    ...drawLegs(STANDARD_PROPORTIONS, {
      color: FELT.orange,
      lowerColor: DARK_FUR,
    }),
    hand: drawPaw(DARK_FUR, FELT.blush),
    foot: drawFoot(DARK_FUR, FELT.oat),
    torso: drawTorso(),
    head: drawHead(),
    eyes: drawBeadEyes(59, -82, 15),
    mouths: drawMuzzleMouths({ y: -31 }),
    appendages: [
      {
        id: 'tail',
        parentId: 'torso',
        joint: { x: -42, y: 6 },
        tip: { x: -196, y: -70 },
        maxAngle: 45,
        artwork: [
          drawSewn(TAIL, '#DE6424'),
          drawFlat(TAIL_TIP, FELT.cream, { thread: THREAD.tan }),
        ],
      },
      {
        id: 'ear',
        parentId: 'head',
        joint: { x: 72, y: -156 },
        tip: { x: 114, y: -270 },
        maxAngle: 25,
        isPaired: true,
        artwork: [
          drawSewn(EAR, FELT.orange),
          drawFlat(EAR_LINING, FELT.cream),
          drawFlat(EAR_CENTER, FELT.blush),
          drawFlat(EAR_TIP, DARK_FUR),
        ],
      },
    ],
  }),
} satisfies PuppetSource;
