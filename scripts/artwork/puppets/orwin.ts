import { drawBeadEyes, drawCheeks, drawSmileMouths } from '../rig/face';
import { drawArms, drawHand, drawLegs } from '../rig/limbs';
import { STANDARD_PROPORTIONS, type Proportions } from '../rig/proportions';
import {
  buildEllipse,
  buildScallop,
  buildStar,
  buildSymmetric,
  buildTube,
  CARD,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  drawStripes,
  FELT,
  mapValues,
  type Circle,
  type Markup,
  type Mouths,
  type PuppetSource,
} from '../toolkit';

const SKIN = '#F5C6A0';
const ROBE_COLOR = '#4A56B4';
const DARK_ROBE_COLOR = '#3A4396';
const HAIR = '#F3F0F2';
const HAIR_THREAD = '#B3AEC8';

const PROPORTIONS: Proportions = { ...STANDARD_PROPORTIONS, headLength: 150 };

const ROBE = buildSymmetric(
  '0,-154 36,-154 60,-142 68,-106 78,-56 96,-4 106,36 82,54 40,56 0,56',
);
const ROBE_HEM = 'M-120,18Q0,56 120,18V90H-120Z';
const SLEEVE = buildSymmetric(
  '0,-20 12,-20 19,-12 21,0 24,16 30,32 34,46 22,54 10,55 0,55',
);
const SLIPPER =
  'M0,-10C14,-10 20,6 34,10C48,12 58,6 62,-6C78,18 58,41 20,41C-12,41 -24,40 -24,22C-24,4 -16,-10 0,-10Z';
const SIDE_HAIR = buildScallop(86, -82, 24, {
  radiusY: 40,
  lobeCount: 8,
  bulge: 1.3,
});
const FACE = buildEllipse(0, -78, 90, 86);
const BEARD = buildSymmetric(
  '0,-52 30,-52 66,-40 90,-72 104,-44 96,-14 76,-2 74,20 60,32 46,36 42,70 16,80 0,108',
);
const BEARD_STRAND = 'M24,18Q24,44 10,62';
const MOUSTACHE = 'M0,-54C22,-66 40,-42 66,-50C60,-22 18,-18 0,-38Z';
const EYEBROW = 'M24,-116Q42,-126 62,-114';
const HAT_BRIM = buildSymmetric(
  '0,-172 70,-172 150,-160 152,-134 150,-116 80,-136 0,-136',
);
const HAT_CROWN = buildSymmetric(
  '0,-256 26,-256 42,-248 48,-232 60,-206 72,-184 82,-162 54,-152 24,-150 0,-150',
);
const HAT_BAND = 'M-90,-186Q0,-170 90,-186V-140H-90Z';
const HAT_TIP =
  'M-44,-226C-34,-290 4,-334 50,-326C78,-320 96,-298 102,-276C82,-290 62,-294 48,-286C38,-274 42,-248 44,-226Q0,-200 -44,-226Z';

function drawStars(...stars: Circle[]): Markup {
  return stars.map(star => drawFlat(buildStar(...star), FELT.lemon));
}

function drawHead(): Markup {
  return [
    drawPair(drawPadded(SIDE_HAIR, HAIR)),
    drawPadded(FACE, SKIN),
    drawCheeks(62, -68, 15, '#F2948A'),
    drawSewn(BEARD, HAIR, { thread: HAIR_THREAD }),
    drawPair(drawStitches(BEARD_STRAND, HAIR_THREAD)),
    drawSewn(HAT_BRIM, DARK_ROBE_COLOR),
    drawPadded(HAT_CROWN, ROBE_COLOR, {
      inlay: drawFill(HAT_BAND, FELT.mustard),
    }),
    drawStars([-14, -214, 18], [30, -204, 10]),
    drawPair(drawPadded(buildTube(EYEBROW, 6, 9), HAIR)),
  ];
}

/** The moustache and nose overlap the mouth, so each shape includes them. */
function drawMouths(): Mouths {
  const moustacheAndNose = [
    drawPair(drawPadded(MOUSTACHE, FELT.white)),
    drawPadded(buildEllipse(0, -66, 18, 16), '#EE9F84'),
  ];
  return mapValues(drawSmileMouths({ y: -22 }), mouth => [
    mouth,
    moustacheAndNose,
  ]);
}

export default {
  order: 12,
  name: 'Orwin',
  species: { en: 'Wizard', de: 'Zauberer' },
  proOnly: true,
  cardColor: CARD.blush,
  thumbnailPose: 'talk',
  proportions: PROPORTIONS,
  drawParts: () => ({
    upperArm: drawArms(PROPORTIONS, { color: '#5A67C6' }).upperArm,
    lowerArm: drawSewn(SLEEVE, '#5A67C6', {
      stitchScale: 0.85,
      inset: 5.5,
      inlay: drawStripes(FELT.mustard, { top: 42, count: 1, period: 36 }),
    }),
    ...drawLegs(PROPORTIONS, { color: FELT.plum, thickness: 0.85 }),
    hand: drawHand(SKIN),
    foot: [
      drawSewn(SLIPPER, FELT.red, { inset: 6 }),
      drawDots(FELT.mustard, [62, -8, 8]),
    ],
    torso: [
      drawSewn(ROBE, ROBE_COLOR, { inlay: drawFill(ROBE_HEM, FELT.mustard) }),
      drawStars(
        [-54, -6, 16],
        [50, -40, 12],
        [2, 8, 13],
        [64, 4, 13],
        [-44, -52, 9],
      ),
    ],
    head: drawHead(),
    eyes: drawBeadEyes(40, -93, 12),
    mouths: drawMouths(),
    appendages: [
      {
        id: 'hatTip',
        parentId: 'head',
        joint: { x: 0, y: -234 },
        tip: { x: 70, y: -306 },
        maxAngle: 25,
        artwork: [
          drawPadded(HAT_TIP, ROBE_COLOR),
          drawStars([8, -284, 11], [104, -266, 18]),
        ],
      },
    ],
  }),
} satisfies PuppetSource;
