import {
  applyPastel,
  drawColoredShape,
  drawInk,
  drawInkEye,
  drawNeon,
  INK_COLOR,
  PASTEL_FILTER,
} from '../motifs/brushes';
import { drawFigure } from '../rig/draw-figure';
import { buildLimb, FOOT, HAND } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildStar,
  buildSymmetric,
  drawCopies,
  drawFill,
  drawPair,
  drawStripes,
  drawStroke,
  FELT,
  HEART,
  type IllustrationSource,
  type Markup,
  type PuppetParts,
} from '../toolkit';

const FUR = '#FFC45C';
const DARK_FUR = '#F28A35';
const PINK = '#FF8F96';
const RED = '#FF6B62';
const SHIRT_COLOR = '#45B8B0';
const TROUSER_COLOR = '#8272DC';
const NEON_PINK = '#FF4FA3';
const NEON_BLUE = '#19BDF0';

const TAIL =
  'M-40,-6C-90,40 -130,40 -150,12C-164,-8 -196,4 -186,32C-164,88 -84,80 -30,24Z';
const TAIL_STRIPES = 'M-96,20l10,60M-130,20l-14,60M-150,10l-50,34';
const SHIRT = buildSymmetric(
  '0,-152 40,-152 62,-138 67,-96 70,-66 78,-30 76,4 70,22 40,24 0,24',
);
const EAR = 'M30,-174C50,-210 80,-238 108,-246C124,-210 124,-160 110,-120Z';
const EAR_LINING =
  'M58,-170C70,-194 86,-210 100,-218C108,-196 108,-170 102,-140Z';
const HEAD = buildSymmetric(
  '0,-186 72,-186 124,-144 130,-76 134,-16 70,10 0,10',
);
const FOREHEAD_STRIPES = 'M0,-190v44M-32,-188l5,32M32,-188l-5,32';
const TONGUE = 'M-16,-36Q0,-44 16,-36C16,-6 -16,-6 -16,-36Z';
const LOWER_LIP = 'M-17,-36C-16,-6 16,-6 17,-36';
const UPPER_LIP = 'M0,-56C2,-34 26,-30 33,-48';
const NOSE = 'M-11,-68Q0,-73 11,-68Q8,-56 0,-54Q-8,-56 -11,-68Z';
const WHISKERS = ['M108,-72Q136,-84 162,-82', 'M110,-54Q136,-58 158,-52'];
const MUSIC_NOTES =
  'M-14,20V-24L24,-32V12M-14,20c0,14 -22,14 -22,2s22,-14 22,-2M24,12c0,14 -22,14 -22,2s22,-14 22,-2';

function drawHead(): Markup {
  const markings = [
    drawStroke(FOREHEAD_STRIPES, DARK_FUR, 15),
    drawFill(buildEllipse(0, -30, 56, 44), FELT.white),
    drawPair(drawFill(buildEllipse(82, -52, 21, 15), PINK)),
  ];
  return [
    drawPair(drawColoredShape(EAR, FUR, drawFill(EAR_LINING, PINK))),
    drawColoredShape(HEAD, FUR, markings),
    drawCopies(drawInkEye(), [
      { x: -52, y: -90 },
      { x: 52, y: -90 },
    ]),
    applyPastel(drawFill(TONGUE, RED)),
    drawInk(LOWER_LIP, 5),
    drawFill(NOSE, INK_COLOR),
    drawPair(
      drawInk(UPPER_LIP, 5.5),
      WHISKERS.map(whisker => drawInk(whisker, 4.5)),
    ),
  ];
}

function drawParts(): PuppetParts {
  const { upperArmLength, lowerArmLength, upperLegLength, lowerLegLength } =
    STANDARD_PROPORTIONS;
  const sleeveStripes = drawStripes(FELT.white, {
    top: 4,
    count: 2,
    period: 28,
    thickness: 10,
  });
  const shirtStripes = drawStripes(FELT.white, {
    top: -104,
    count: 4,
    period: 32,
    thickness: 12,
  });
  return {
    upperArm: drawColoredShape(
      buildLimb(upperArmLength, 21, 19),
      SHIRT_COLOR,
      sleeveStripes,
    ),
    lowerArm: drawColoredShape(
      buildLimb(lowerArmLength - 6, 19, 18),
      SHIRT_COLOR,
      sleeveStripes,
    ),
    hand: [
      drawColoredShape(HAND, FUR),
      drawInk('M2,26V37', 4),
      drawInk('M-9,25L-11,35', 4),
    ],
    upperLeg: drawColoredShape(
      buildLimb(upperLegLength, 27, 22),
      TROUSER_COLOR,
    ),
    lowerLeg: drawColoredShape(
      buildLimb(lowerLegLength, 22, 20),
      TROUSER_COLOR,
    ),
    foot: [
      drawColoredShape(FOOT, RED, drawStroke('M-30,36H60', FELT.white, 12)),
      drawInk('M-23,29H51', 4),
    ],
    torso: drawColoredShape(SHIRT, SHIRT_COLOR, shirtStripes),
    head: drawHead(),
    eyes: { open: [], closed: [] },
    mouths: { closed: [], mid: [], open: [] },
    appendages: [],
  };
}

function drawCat(): Markup {
  return [
    drawColoredShape(TAIL, FUR, drawStroke(TAIL_STRIPES, DARK_FUR, 13)),
    drawFigure({ proportions: STANDARD_PROPORTIONS, drawParts }, 'present'),
    applyTransform(
      { x: -180, y: -410, rotation: -14 },
      drawNeon(buildStar(0, 0, 36), NEON_PINK),
    ),
    applyTransform(
      { x: 180, y: -390, rotation: 16, scale: 1.15 },
      drawNeon(HEART, NEON_PINK),
    ),
    applyTransform(
      { x: 24, y: -446, rotation: 8 },
      drawNeon(MUSIC_NOTES, NEON_BLUE),
    ),
    applyTransform(
      { x: 176, y: 20, rotation: 12 },
      drawNeon(buildStar(0, 0, 26), NEON_BLUE),
    ),
  ];
}

export default {
  viewBox: { x: 0, y: 0, width: 540, height: 756 },
  pixelWidth: 600,
  draw: () => [
    PASTEL_FILTER,
    drawFill(buildRect(0, 0, 540, 756, 0), FELT.white),
    applyTransform({ x: 274, y: 536 }, drawCat()),
  ],
} satisfies IllustrationSource;
