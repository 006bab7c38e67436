import { drawCheeks, drawSmileMouths, drawWideEyes } from '../rig/face';
import { drawArms, drawClawedFoot, drawLegs, drawPaw } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildSymmetric,
  CARD,
  drawCopies,
  drawDots,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  drawThread,
  drawTrimmed,
  FELT,
  HEART,
  THREAD,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const SKIN = '#62B97E';
const LIGHT_SKIN = '#74C68C';
const BELLY_COLOR = '#FBDD8A';
const MEMBRANE = '#9672D0';

const TAIL =
  'M30,-30C70,16 136,24 174,-32C180,-36 186,-32 185,-24C172,56 84,76 20,24Z';
const TAIL_SPIKE = buildSymmetric('0,-24 6,-24 14,-8 16,8 8,8 4,8 0,8');
const WING =
  'M40,-108C84,-164 150,-190 208,-160C190,-146 186,-130 190,-110C168,-112 154,-100 150,-78C128,-86 110,-76 100,-56C84,-66 60,-66 40,-60Z';
const WING_RIBS = ['M90,-134L174,-124', 'M90,-120L140,-94'];
const BODY = buildSymmetric(
  '0,-152 40,-152 62,-138 68,-100 74,-70 90,-44 86,-12 82,24 44,38 0,38',
);
const BELLY = buildSymmetric('0,-130 34,-130 55,-70 55,-30 55,6 30,22 0,22');
const BELLY_SEAMS = [
  'M-36,-92Q0,-80 36,-92',
  'M-47,-62Q0,-48 47,-62',
  'M-51,-32Q0,-18 51,-32',
  'M-44,-4Q0,10 44,-4',
];
const HORN = 'M44,-180C52,-214 70,-244 98,-256C106,-228 102,-190 88,-156Z';
const HORN_RINGS = 'M60,-208Q78,-194 97,-196M74,-231Q86,-222 100,-223';
const EAR =
  'M84,-132C116,-158 146,-160 166,-152C156,-140 154,-132 160,-118C148,-114 142,-106 144,-92C130,-88 112,-84 90,-86Z';
const CREST = buildSymmetric(
  '0,-240 10,-240 26,-206 28,-180 14,-176 8,-176 0,-176',
);
const HEAD = buildSymmetric(
  '0,-194 64,-194 104,-164 112,-112 116,-92 128,-78 128,-54 128,-8 66,14 0,14',
);
const SNOUT = buildSymmetric(
  '0,-82 16,-82 22,-88 38,-86 66,-82 80,-64 80,-44 80,-12 42,2 0,2',
);
const NOSTRIL = buildEllipse(24, -64, 5.5, 6.5);
const TOOTH = 'M5,-2L18,-5C19,3 16,7 12,7C8,7 5,4 5,-2Z';

function drawTail(): Markup {
  return applyTransform(
    { y: -4, rotation: 17 },
    drawCopies(drawFlat(TAIL_SPIKE, FELT.coral), [
      { x: 100, y: 12, rotation: -8 },
      { x: 132, y: 0, rotation: -36 },
    ]),
    applyTransform(
      { x: 184, y: -36, rotation: -156, scale: 1.25 },
      drawPadded(HEART, FELT.coral),
    ),
    drawSewn(TAIL, '#4AA16C'),
  );
}

function drawHead(): Markup {
  return [
    drawPair(
      drawPadded(HORN, FELT.cream),
      drawThread(HORN_RINGS, THREAD.tan, 2.4),
    ),
    drawSewn(CREST, FELT.coral, { stitchScale: 0.8 }),
    drawSewn(HEAD, SKIN),
    drawDots(FELT.pine, [0, -166, 11], [-24, -156, 7], [23, -153, 6]),
    drawFlat(SNOUT, '#C4E8B4', { thread: FELT.pine, stitchScale: 0.85 }),
    drawCheeks(100, -62, 15),
    drawPair(drawTrimmed(NOSTRIL, '#2F6E48')),
  ];
}

export default {
  order: 7,
  name: 'Pickle',
  species: { en: 'Dragon', de: 'Drache' },
  proOnly: true,
  cardColor: CARD.lilac,
  thumbnailPose: 'talk',
  proportions: STANDARD_PROPORTIONS,
  drawParts: () => ({
    ...drawArms(STANDARD_PROPORTIONS, { color: LIGHT_SKIN }),
    ...drawLegs(STANDARD_PROPORTIONS, { color: '#54AC74' }),
    hand: drawPaw(LIGHT_SKIN, BELLY_COLOR),
    foot: drawClawedFoot(SKIN),
    torso: [
      drawSewn(BODY, SKIN),
      drawFlat(BELLY, BELLY_COLOR),
      BELLY_SEAMS.map(seam => drawStitches(seam, '#D18A2C')),
    ],
    head: drawHead(),
    eyes: drawWideEyes(54, -112, 24, LIGHT_SKIN),
    mouths: drawSmileMouths(
      { y: -42, scale: 1.05 },
      drawTrimmed(TOOTH, FELT.white),
    ),
    appendages: [
      {
        id: 'tail',
        parentId: 'torso',
        joint: { x: 40, y: 14 },
        tip: { x: 186, y: 16 },
        maxAngle: 40,
        artwork: drawTail(),
      },
      {
        id: 'wing',
        parentId: 'torso',
        joint: { x: 56, y: -94 },
        tip: { x: 200, y: -158 },
        maxAngle: 35,
        isPaired: true,
        artwork: [
          drawSewn(WING, MEMBRANE),
          WING_RIBS.map(rib => drawStitches(rib, '#E3D4FA')),
        ],
      },
      {
        id: 'ear',
        parentId: 'head',
        joint: { x: 102, y: -112 },
        tip: { x: 160, y: -136 },
        maxAngle: 22,
        isPaired: true,
        artwork: drawSewn(EAR, MEMBRANE, { stitchScale: 0.8 }),
      },
    ],
  }),
} satisfies PuppetSource;
