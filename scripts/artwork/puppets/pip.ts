import { drawBow } from '../motifs/accessories';
import { drawBeadEyes, drawCheeks, drawMouthCavity } from '../rig/face';
import { drawArms, drawLegs } from '../rig/limbs';
import type { Proportions } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildScallop,
  buildSymmetric,
  buildTube,
  CARD,
  drawCopies,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  drawThread,
  drawTrimmed,
  FELT,
  THREAD,
  type Markup,
  type PuppetParts,
  type PuppetSource,
} from '../toolkit';

const PLUMAGE = '#3B4884';
const BEAK_COLOR = '#F9A233';

const PROPORTIONS: Proportions = {
  neck: { x: 0, y: -168 },
  shoulder: { x: 92, y: -124 },
  hip: { x: 46, y: 16 },
  headLength: 160,
  upperArmLength: 48,
  lowerArmLength: 42,
  upperLegLength: 44,
  lowerLegLength: 40,
};

const BODY = buildSymmetric(
  '0,-214 62,-214 102,-160 116,-88 132,-8 88,48 0,48',
);
const BELLY = buildSymmetric('0,-170 44,-170 72,-126 82,-70 92,-8 60,32 0,32');
const BELLY_FEATHERS =
  'M-34,-58q8,12 16,0M18,-58q8,12 16,0M-8,-34q8,12 16,0M-40,-12q8,12 16,0M24,-12q8,12 16,0';
const FLIPPER_TIP = buildSymmetric('0,-20 14,-20 22,-10 21,2 20,24 10,46 0,50');
const WEBBED_FOOT =
  'M0,-10C16,-10 52,10 62,28C64,40 48,44 38,36C32,46 14,46 8,37C0,46 -22,44 -24,32C-24,14 -16,-10 0,-10Z';
const HEAD = buildSymmetric(
  '0,-178 68,-178 112,-130 112,-64 112,-2 62,20 0,20',
);
const FACE_MASK = buildSymmetric(
  '0,-104 12,-152 88,-148 92,-70 94,-14 48,8 0,8',
);
const HEADBAND = 'M-108,-90C-104,-204 104,-204 108,-90';
const EARMUFF = buildScallop(114, -74, 27, {
  radiusY: 36,
  lobeCount: 13,
  bulge: 1.16,
});
const UPPER_BEAK = buildSymmetric('0,-20 14,-20 30,-8 32,0 22,6 8,14 0,14');
const FEATHER = buildSymmetric('0,-74 20,-70 14,-24 7,8 4,10 2,10 0,10');

function drawBeak(gape: number): Markup {
  const lowerBeak = buildSymmetric(
    `0,-4 10,-4 20,-4 28,0 26,${12 + gape} 12,${20 + gape} 0,${20 + gape}`,
  );
  const cavity = buildSymmetric(
    `0,0 8,0 16,0 22,1 20,${6 + gape} 10,${12 + gape} 0,${12 + gape}`,
  );
  return applyTransform(
    { y: -54 },
    drawTrimmed(lowerBeak, FELT.orange),
    drawMouthCavity(cavity, buildEllipse(0, 13 + gape, 13, 10)),
    drawPadded(UPPER_BEAK, BEAK_COLOR),
  );
}

function drawParts(): PuppetParts {
  const crest = drawCopies(drawPadded(FEATHER, PLUMAGE), [
    { rotation: -32, scale: 0.85 },
    { rotation: 36, scale: 0.8 },
    { rotation: 2 },
  ]);
  return {
    ...drawArms(PROPORTIONS, { color: '#48579A', thickness: 1.18 }),
    ...drawLegs(PROPORTIONS, {
      color: FELT.orange,
      thickness: 0.72,
      pivot: [],
    }),
    hand: drawSewn(FLIPPER_TIP, '#48579A', { inset: 5.5, stitchScale: 0.85 }),
    foot: [
      drawPadded(WEBBED_FOOT, BEAK_COLOR),
      drawThread('M4,14L8,32M18,12L36,31', THREAD.amber, 2.2),
    ],
    torso: [
      drawSewn(BODY, PLUMAGE),
      drawFlat(BELLY, FELT.white, { thread: THREAD.ice }),
      drawThread(BELLY_FEATHERS, THREAD.ice, 2.4),
      applyTransform({ y: -126 }, drawBow(FELT.red)),
    ],
    head: [
      drawSewn(HEAD, PLUMAGE),
      drawFlat(FACE_MASK, FELT.white, { thread: THREAD.ice }),
      drawCheeks(62, -44, 16),
      drawPadded(buildTube(HEADBAND, 9), FELT.mustard),
      drawStitches(HEADBAND, THREAD.amber),
      drawPair(drawPadded(EARMUFF, FELT.coral)),
    ],
    eyes: drawBeadEyes(44, -84, 15),
    mouths: { closed: drawBeak(0), mid: drawBeak(14), open: drawBeak(30) },
    appendages: [
      {
        id: 'crest',
        parentId: 'head',
        joint: { x: 0, y: -166 },
        tip: { x: 0, y: -236 },
        maxAngle: 35,
        artwork: applyTransform({ y: -164 }, crest),
      },
    ],
  };
}

export default {
  order: 5,
  name: 'Pip',
  species: { en: 'Penguin', de: 'Pinguin' },
  proOnly: false,
  cardColor: CARD.sky,
  thumbnailPose: 'present',
  proportions: PROPORTIONS,
  drawParts,
} satisfies PuppetSource;
