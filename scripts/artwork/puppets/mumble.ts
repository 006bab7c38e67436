import type { Point } from '../../../src/geometry/point';
import { drawCheeks, drawClosedEye, drawMouthCavity } from '../rig/face';
import { drawArms, drawClawedFoot, drawLegs, drawPaw } from '../rig/limbs';
import type { Proportions } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRoundedPolygon,
  buildScallop,
  buildSymmetric,
  buildTube,
  CARD,
  drawBead,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawPair,
  drawStripes,
  drawThread,
  drawTrimmed,
  FELT,
  formatPoint,
  mapRange,
  THREAD,
  type Markup,
  type Mouths,
  type PuppetParts,
  type PuppetSource,
} from '../toolkit';

const FUR = '#DE5F9F';
const DARK_FUR = '#B9468A';
const LIGHT_FUR = '#F7B4D2';

const PROPORTIONS: Proportions = {
  neck: { x: 0, y: -128 },
  shoulder: { x: 98, y: -90 },
  hip: { x: 46, y: 16 },
  headLength: 190,
  upperArmLength: 68,
  lowerArmLength: 64,
  upperLegLength: 46,
  lowerLegLength: 42,
};

const EYE = buildEllipse(0, -128, 50);
const EYEBROW = 'M-36,-186Q0,-204 36,-186';
const FEELER = 'M58,-180C64,-226 78,-250 104,-262';
const FANG = buildRoundedPolygon('24,2 50,-5 41,26', 5);
const MID_MOUTH = buildSymmetric(
  '0,-50 24,-50 50,-54 68,-60 62,-28 32,-16 0,-16',
);
const OPEN_MOUTH = buildSymmetric('0,-56 26,-56 54,-60 74,-66 74,-14 38,6 0,6');

/** An ellipse whose outline is `tuftCount` pointed tufts on each side, all combed downwards. */
function buildShaggyEllipse(
  centerY: number,
  radiusX: number,
  radiusY: number,
  tuftCount: number,
): string {
  const formatTuftPoint = (position: number, scale: number): string => {
    const radians = (position / tuftCount) * Math.PI;
    return formatPoint({
      x: Math.sin(radians) * radiusX * scale,
      y: centerY - Math.cos(radians) * radiusY * scale,
    });
  };
  const tufts = mapRange(tuftCount, index => [
    formatTuftPoint(index + 0.2, 1.08),
    formatTuftPoint(index + 0.6, 1.14),
    formatTuftPoint(index + 0.96, 1.14),
    formatTuftPoint(index + 0.92, 1.08),
    formatTuftPoint(index + 0.94, 1.04),
    formatTuftPoint(index + 1, 1),
  ]);
  return buildSymmetric([formatTuftPoint(0, 1), ...tufts.flat()].join(' '));
}

function drawFurMarks(positions: readonly Point[]): Markup {
  return drawPair(
    drawCopies(
      drawThread('M-7,-5l2,11M2,-7l2,14M10,-5l2,10', LIGHT_FUR, 2.2),
      positions,
    ),
  );
}

function drawMouths(): Mouths {
  const drawFangs = (y: number): Markup =>
    applyTransform({ y }, drawPair(drawTrimmed(FANG, FELT.white)));
  return {
    closed: [
      drawFangs(-42),
      drawThread('M-70,-56Q0,-20 70,-56', THREAD.dark, 5),
    ],
    mid: [
      drawMouthCavity(MID_MOUTH, buildEllipse(0, -14, 28, 16)),
      drawFangs(-52),
    ],
    open: [
      drawMouthCavity(OPEN_MOUTH, buildEllipse(0, 4, 38, 28)),
      drawFangs(-58),
    ],
  };
}

function drawParts(): PuppetParts {
  const stripes = drawStripes(FELT.plum, { top: -20, count: 6, period: 22 });
  const feeler = [
    drawPadded(buildTube(FEELER, 10, 6), FELT.plum),
    drawPadded(
      buildScallop(110, -266, 21, { lobeCount: 12, bulge: 1.2 }),
      FELT.mustard,
    ),
  ];
  return {
    ...drawArms(PROPORTIONS, { color: '#E873AE', thickness: 1.1 }),
    ...drawLegs(PROPORTIONS, {
      color: FELT.mustard,
      inlay: stripes,
      thickness: 0.9,
    }),
    hand: applyTransform({ scale: 1.35 }, drawPaw(DARK_FUR, LIGHT_FUR)),
    foot: drawClawedFoot(DARK_FUR),
    torso: [
      drawPadded(buildShaggyEllipse(-58, 114, 96, 11), FUR),
      drawFlat(buildEllipse(0, -32, 66, 56), LIGHT_FUR, { thread: DARK_FUR }),
      drawButton(0, -16, 12, FELT.teal),
      drawFurMarks([{ x: 88, y: -28 }]),
    ],
    head: [
      drawPadded(buildShaggyEllipse(-96, 128, 112, 12), FUR),
      drawFurMarks([
        { x: 80, y: -150 },
        { x: 102, y: -112 },
      ]),
      drawFlat(buildTube(EYEBROW, 7), FELT.plum),
      drawCheeks(98, -72, 18, LIGHT_FUR),
    ],
    eyes: {
      open: [
        drawTrimmed(EYE, FELT.white),
        drawTrimmed(buildEllipse(0, -126, 32), FELT.teal),
        drawBead(0, -126, 20),
      ],
      closed: [drawTrimmed(EYE, '#EE8CBD'), drawClosedEye(0, -126, 38)],
    },
    mouths: drawMouths(),
    appendages: [
      {
        id: 'antenna',
        parentId: 'head',
        joint: { x: 59, y: -184 },
        tip: { x: 110, y: -266 },
        maxAngle: 40,
        isPaired: true,
        artwork: feeler,
      },
    ],
  };
}

export default {
  order: 11,
  name: 'Mumble',
  species: { en: 'Monster', de: 'Monster' },
  proOnly: true,
  cardColor: CARD.sky,
  thumbnailPose: 'present',
  proportions: PROPORTIONS,
  drawParts,
} satisfies PuppetSource;
