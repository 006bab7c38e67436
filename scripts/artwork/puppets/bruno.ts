import { drawBeadEyes, drawCheeks, drawMuzzleMouths } from '../rig/face';
import { drawArms, drawFoot, drawLegs, drawPaw } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildRepeated,
  buildScallop,
  buildSymmetric,
  CARD,
  drawButton,
  drawDots,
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

const SHIRT = buildSymmetric(
  '0,-152 40,-152 64,-138 70,-100 76,-70 86,-44 84,-12 80,24 44,34 0,34',
);
const DUNGAREES = buildSymmetric(
  '0,-94 20,-94 36,-96 46,-92 50,-60 60,-48 84,-46 94,10 56,38 0,38',
);
const STRAP = buildRect(18, -146, 18, 70, 6);
const POCKET = buildSymmetric('0,-52 10,-52 18,-52 26,-52 28,-20 18,-8 0,-8');
const HEAD = buildSymmetric(
  '0,-192 74,-192 128,-140 130,-72 130,-14 70,14 0,14',
);
const MUZZLE = buildEllipse(0, -46, 54, 46);
const NOSE = buildSymmetric('0,-79 12,-79 20,-76 20,-69 20,-60 8,-53 0,-53');
const EYEBROW = 'M44,-124q12,-8 24,0';

function drawTorso(): Markup {
  return [
    drawPadded(SHIRT, FELT.cream, {
      inlay: drawStripes(FELT.red, { top: -136, count: 6, period: 22 }),
    }),
    drawPair(drawFlat(STRAP, FELT.denim)),
    drawSewn(DUNGAREES, FELT.denim),
    drawPair(drawButton(27, -78, 9, FELT.mustard, FELT.cocoa)),
    drawFlat(POCKET, FELT.mustard, { thread: THREAD.amber, stitchScale: 0.8 }),
  ];
}

function drawHat(): Markup {
  const pompom = buildScallop(0, -62, 15, { lobeCount: 10, bulge: 1.2 });
  const crown = buildSymmetric('0,-54 30,-54 48,-32 50,0 20,0 10,0 0,0');
  const brim = buildRect(-58, -12, 116, 28, 13);
  const ribbing = buildRepeated(9, index => `M${-44 + index * 11},-4v12`);
  return [
    drawPadded(pompom, FELT.cream),
    drawSewn(crown, FELT.red),
    drawPadded(brim, FELT.coral),
    drawThread(ribbing, FELT.cream, 2.2),
  ];
}

function drawHead(): Markup {
  return [
    drawSewn(HEAD, FELT.toffee),
    applyTransform({ x: 6, y: -182, rotation: 6 }, drawHat()),
    drawFlat(MUZZLE, FELT.cream, { thread: THREAD.tan, stitchScale: 0.8 }),
    drawCheeks(88, -54, 18, '#EE8F7C'),
    drawPair(drawThread(EYEBROW, FELT.cocoa, 4)),
    drawThread('M0,-56V-41', THREAD.dark, 3.4),
    drawTrimmed(NOSE, FELT.cocoa),
  ];
}

export default {
  order: 4,
  name: 'Bruno',
  species: { en: 'Bear', de: 'Bär' },
  proOnly: false,
  cardColor: CARD.blush,
  thumbnailPose: 'dance',
  proportions: STANDARD_PROPORTIONS,
  drawParts: () => ({
    ...drawArms(STANDARD_PROPORTIONS, { color: FELT.toffee }),
    ...drawLegs(STANDARD_PROPORTIONS, { color: FELT.denim }),
    hand: drawPaw(FELT.toffee, FELT.oat),
    foot: drawFoot(FELT.toffee, FELT.cocoa),
    torso: drawTorso(),
    head: drawHead(),
    eyes: drawBeadEyes(56, -94, 14),
    mouths: drawMuzzleMouths({ y: -40, scale: 0.9 }),
    appendages: [
      {
        id: 'ear',
        parentId: 'head',
        joint: { x: 78, y: -150 },
        tip: { x: 118, y: -200 },
        maxAngle: 25,
        isPaired: true,
        artwork: [
          drawSewn(buildEllipse(94, -170, 43), FELT.toffee),
          drawDots(FELT.oat, [93, -168, 23]),
        ],
      },
    ],
  }),
} satisfies PuppetSource;
