import { drawCheeks, drawLashedEyes, drawSmileMouths } from '../rig/face';
import { drawArms, drawBoot, drawHand, drawLegs } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildScallop,
  buildSymmetric,
  CARD,
  drawButton,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  drawStripes,
  drawThread,
  FELT,
  THREAD,
  type Markup,
  type PuppetSource,
} from '../toolkit';

const SKIN = '#CB8B5E';
const HAIR = '#56322C';
const HAIR_THREAD = '#A06E58';

const COAT = buildSymmetric(
  '0,-152 36,-152 58,-142 66,-106 72,-66 88,-24 95,16 96,34 40,40 0,40',
);
const POCKET = buildSymmetric('0,-16 8,-16 14,-16 19,-16 22,10 14,21 0,21');
const COLLAR =
  'M0,-134C12,-146 36,-150 50,-140C52,-120 38,-102 23,-103C10,-104 2,-116 0,-134Z';
const FACE = buildSymmetric(
  '0,-184 70,-184 114,-142 114,-78 114,-18 64,12 0,12',
);
const SHORT_FRINGE =
  'M22,-200C70,-200 122,-160 120,-88C82,-94 42,-120 18,-160Z';
const LONG_FRINGE =
  'M34,-200C-50,-222 -128,-170 -120,-86C-60,-94 18,-124 34,-200Z';
const FRINGE_STRAND = 'M4,-186C-20,-150 -56,-126 -96,-116';
const BUN = buildScallop(104, -204, 47, { lobeCount: 10, bulge: 1.22 });
const BUN_SPIRAL =
  'M104,-204C114,-210 120,-196 108,-189C90,-182 80,-206 94,-220C112,-236 140,-218 138,-194';

function drawTorso(): Markup {
  const pocket = drawFlat(POCKET, FELT.coral, {
    thread: FELT.cream,
    inset: 6,
    stitchScale: 0.75,
  });
  return [
    drawSewn(COAT, FELT.mustard, { thread: THREAD.amber }),
    drawStitches('M14,-110L15,30', THREAD.amber),
    [-84, -50, -16].map(y => drawButton(-2, y, 9.5, FELT.teal)),
    drawPair(applyTransform({ x: 50, y: -8, rotation: -10 }, pocket)),
    drawPair(
      drawFlat(COLLAR, FELT.cream, { thread: FELT.coral, stitchScale: 0.75 }),
    ),
  ];
}

function drawHead(): Markup {
  const backHair = drawPadded(buildEllipse(0, -104, 126, 104), HAIR);
  const ear = [
    drawPadded(buildEllipse(116, -68, 20, 22), SKIN),
    drawThread('M120,-77q9,7 1,17', '#96593A', 2.4),
  ];
  const hairClip = [
    drawFlat(
      buildScallop(76, -146, 10, { lobeCount: 6, bulge: 2.5 }),
      FELT.cream,
    ),
    drawButton(76, -146, 8, FELT.mustard, FELT.red),
  ];
  const nose = drawFlat(buildEllipse(0, -54, 10, 7.5), '#B46F48');
  return [
    backHair,
    drawPair(ear),
    drawSewn(FACE, SKIN, { thread: '#EDBD92' }),
    drawSewn(SHORT_FRINGE, HAIR, { thread: HAIR_THREAD }),
    drawSewn(LONG_FRINGE, HAIR, { thread: HAIR_THREAD }),
    drawStitches(FRINGE_STRAND, HAIR_THREAD),
    hairClip,
    drawCheeks(72, -42, 18, '#EE7F70'),
    nose,
  ];
}

function drawBun(): Markup {
  const hairBand = applyTransform(
    { x: 85, y: -182, rotation: 42 },
    drawFlat(buildRect(-32, -16, 64, 40, 11), FELT.coral),
  );
  return [
    drawPadded(BUN, HAIR),
    drawStitches(BUN_SPIRAL, HAIR_THREAD),
    hairBand,
  ];
}

export default {
  order: 2,
  name: 'Mina',
  species: { en: 'Explorer', de: 'Entdeckerin' },
  proOnly: false,
  cardColor: CARD.sky,
  thumbnailPose: 'rest',
  proportions: STANDARD_PROPORTIONS,
  drawParts: () => ({
    ...drawArms(STANDARD_PROPORTIONS, {
      color: '#FBCB55',
      thread: THREAD.amber,
    }),
    ...drawLegs(STANDARD_PROPORTIONS, {
      color: FELT.cream,
      inlay: drawStripes(FELT.teal, { top: -20, count: 6, period: 20 }),
    }),
    hand: drawHand(SKIN),
    foot: drawBoot(FELT.red, FELT.cream),
    torso: drawTorso(),
    head: drawHead(),
    eyes: drawLashedEyes(46, -73),
    mouths: drawSmileMouths({ y: -33 }),
    appendages: [
      {
        id: 'bun',
        parentId: 'head',
        joint: { x: 78, y: -174 },
        tip: { x: 130, y: -234 },
        maxAngle: 22,
        isPaired: true,
        artwork: drawBun(),
      },
    ],
  }),
} satisfies PuppetSource;
