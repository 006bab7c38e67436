import { drawBow } from '../motifs/accessories';
import { drawBeadEyes, drawCheeks, drawSmileMouths } from '../rig/face';
import { drawArms, drawLegs } from '../rig/limbs';
import type { Proportions } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildRoundedPolygon,
  buildScallop,
  buildSymmetric,
  buildTube,
  CARD,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  drawTrimmed,
  FELT,
  THREAD,
  type Markup,
  type PuppetParts,
  type PuppetSource,
} from '../toolkit';

const COAT = '#F8C653';
const SPOT_COLOR = '#C97A36';

const PROPORTIONS: Proportions = {
  neck: { x: 0, y: -250 },
  shoulder: { x: 50, y: -88 },
  hip: { x: 31, y: 2 },
  headLength: 140,
  upperArmLength: 58,
  lowerArmLength: 56,
  upperLegLength: 68,
  lowerLegLength: 66,
};

const BODY = buildSymmetric(
  '0,-278 16,-278 26,-268 27,-250 28,-200 30,-160 36,-126 62,-112 72,-60 72,-20 72,20 40,32 0,32',
);
const BODY_SPOTS = [
  '-32,-232 -4,-226 0,-204 -32,-196',
  '8,-200 36,-208 36,-172 4,-178',
  '-36,-178 -10,-176 -4,-152 -38,-144',
  '46,-54 76,-60 78,-22 50,-28',
  '-78,-48 -50,-50 -46,-20 -78,-12',
  '42,0 72,-8 62,28 36,24',
  '-66,2 -40,-4 -34,26 -56,28',
];
const BELLY = buildEllipse(0, -34, 38, 54);
const HEAD = buildSymmetric('0,-152 50,-152 80,-124 78,-80 76,-40 50,0 0,0');
const HEAD_SPOTS = [
  '-14,-138 16,-140 12,-114 -10,-116',
  '52,-138 76,-120 72,-106 54,-118',
];
const MUZZLE = buildEllipse(0, -24, 84, 48);
const NOSTRIL = buildEllipse(26, -46, 5, 6.5);
const FORELOCK = buildScallop(0, -152, 20, {
  radiusY: 14,
  lobeCount: 7,
  bulge: 1.5,
});
const EAR = 'M56,-108C76,-146 124,-152 152,-136C140,-100 96,-82 60,-94Z';
const EAR_LINING =
  'M74,-108C90,-130 116,-135 134,-130C122,-110 98,-100 74,-104Z';
const HOOF = buildRoundedPolygon('-20,-10 20,-10 34,42 -26,42', 12);

function drawSpots(pointLists: readonly string[]): Markup {
  return pointLists.map(pointList =>
    drawFlat(buildRoundedPolygon(pointList, 9), SPOT_COLOR),
  );
}

function drawHead(): Markup {
  const ossicone = [
    drawPadded(buildTube('M28,-140L38,-186', 9, 7), COAT),
    drawPadded(buildEllipse(39, -192, 15), FELT.bark),
  ];
  return [
    drawPair(ossicone),
    drawSewn(HEAD, COAT, {
      thread: THREAD.amber,
      inlay: drawSpots(HEAD_SPOTS),
    }),
    drawPadded(FORELOCK, FELT.bark),
    drawSewn(MUZZLE, FELT.cream, { thread: THREAD.tan }),
    drawPair(drawTrimmed(NOSTRIL, FELT.bark)),
    drawCheeks(56, -22, 13),
  ];
}

function drawParts(): PuppetParts {
  const limbStyle = {
    color: COAT,
    thickness: 0.82,
    inlay: drawSpots(['-24,2 -2,4 0,24 -24,28', '4,30 24,24 24,52 2,48']),
  };
  const tail = [
    drawPadded(buildTube('M-48,0C-90,24 -126,16 -146,-18', 8, 6), COAT),
    applyTransform(
      { x: -144, y: -14, rotation: -26 },
      drawPadded(buildSymmetric('0,-56 14,-40 30,4 0,6'), FELT.bark),
    ),
  ];
  return {
    ...drawArms(PROPORTIONS, limbStyle),
    ...drawLegs(PROPORTIONS, limbStyle),
    hand: [
      drawPadded(buildRect(-18, -8, 36, 42, 14), FELT.bark),
      drawThread('M0,18V32', FELT.cocoa, 2.4),
    ],
    foot: [
      drawPadded(HOOF, FELT.bark),
      drawThread('M4,22L5,39', FELT.cocoa, 2.6),
    ],
    torso: [
      drawSewn(BODY, COAT, {
        thread: THREAD.amber,
        inlay: drawSpots(BODY_SPOTS),
      }),
      drawFlat(BELLY, FELT.cream, { thread: THREAD.tan }),
      applyTransform({ y: -128, scale: 0.9 }, drawBow(FELT.teal)),
    ],
    head: drawHead(),
    eyes: drawBeadEyes(38, -94, 14),
    mouths: drawSmileMouths({ y: -22, scale: 1.05 }),
    appendages: [
      {
        id: 'tail',
        parentId: 'torso',
        joint: { x: -52, y: 2 },
        tip: { x: -162, y: -52 },
        maxAngle: 50,
        artwork: tail,
      },
      {
        id: 'ear',
        parentId: 'head',
        joint: { x: 66, y: -104 },
        tip: { x: 146, y: -134 },
        maxAngle: 35,
        isPaired: true,
        artwork: [drawPadded(EAR, COAT), drawFlat(EAR_LINING, FELT.blush)],
      },
    ],
  };
}

export default {
  order: 10,
  name: 'Zuri',
  species: { en: 'Giraffe', de: 'Giraffe' },
  proOnly: true,
  cardColor: CARD.mint,
  thumbnailPose: 'present',
  proportions: PROPORTIONS,
  drawParts,
} satisfies PuppetSource;
