import { drawCheeks, drawClosedEye, drawSmileMouths } from '../rig/face';
import { drawArms, drawLegs } from '../rig/limbs';
import { STANDARD_PROPORTIONS } from '../rig/proportions';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildScallop,
  buildSymmetric,
  CARD,
  drawButton,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  FELT,
  HEART,
  THREAD,
  type Markup,
  type PuppetParts,
  type PuppetSource,
} from '../toolkit';

const SHELL = '#62AEDB';
const STEEL = '#B4BFCC';
const RUBBER = '#3A4A86';
const LENS = '#2B3266';

const CLAW = buildSymmetric(
  '0,-8 16,-8 27,4 27,19 27,30 21,39 13,41 7,41 7,35 9,30 13,20 7,15 0,15',
);
const SHOE = 'M-27,36C-29,6 -16,-8 6,-8C34,-8 50,12 50,36Z';
const ANTENNA_COIL =
  'M0,-176V-188C-22,-196 22,-200 10,-208C-22,-214 -2,-222 12,-226L14,-244';

function drawTorso(): Markup {
  const neck = drawFlat(buildRect(-26, -166, 52, 46, 16), RUBBER);
  const hips = drawSewn(buildRect(-60, -20, 120, 52, 22), RUBBER);
  const chest = drawSewn(buildRect(-73, -134, 146, 140, 32), SHELL);
  const display = [
    drawFlat(buildRect(-36, -108, 72, 64, 16), FELT.cream, {
      thread: THREAD.tan,
      stitchScale: 0.8,
    }),
    applyTransform({ y: -77, scale: 0.92 }, drawFlat(HEART, FELT.red)),
  ];
  const buttons = [FELT.coral, FELT.mustard, FELT.leaf].map((color, index) =>
    drawButton(-27 + index * 27, -24, 9.5, color),
  );
  return [neck, hips, chest, display, buttons];
}

function drawHead(): Markup {
  const antennaSocket = drawFlat(
    buildRect(-30, -192, 60, 30, 13),
    FELT.mustard,
  );
  const ear = [
    drawFlat(buildRect(124, -104, 26, 34, 11), FELT.mustard),
    drawPadded(buildRect(100, -124, 37, 74, 15), FELT.coral),
  ];
  const casing = drawSewn(buildRect(-119, -176, 238, 182, 54), SHELL);
  const screen = drawFlat(buildRect(-98, -146, 196, 128, 42), '#EAF5EC', {
    thread: '#7FB0C6',
  });
  const eyeSockets = [
    drawDots(FELT.mustard, [-47, -95, 31]),
    drawDots(FELT.mint, [47, -93, 26]),
  ];
  return [
    antennaSocket,
    drawPair(ear),
    casing,
    screen,
    eyeSockets,
    drawCheeks(64, -49, 14),
  ];
}

function drawLens(x: number, y: number, radius: number): Markup {
  const highlight = buildEllipse(
    x - radius * 0.42,
    y - radius * 0.46,
    radius / 4,
  );
  return [
    drawButton(x, y, radius, LENS, '#5F6DB8'),
    drawFill(highlight, '#FFFFFF'),
  ];
}

function drawParts(): PuppetParts {
  const limbStyle = {
    color: STEEL,
    lowerColor: SHELL,
    pivot: drawButton(0, 0, 8.5, FELT.mustard, FELT.cocoa),
  };
  const pompom = buildScallop(15, -254, 19, { lobeCount: 14, bulge: 1.14 });
  return {
    ...drawArms(STANDARD_PROPORTIONS, limbStyle),
    ...drawLegs(STANDARD_PROPORTIONS, limbStyle),
    hand: drawPadded(CLAW, FELT.coral),
    foot: [
      drawSewn(SHOE, FELT.coral),
      drawFlat(buildRect(-31, 30, 85, 13, 6), RUBBER),
    ],
    torso: drawTorso(),
    head: drawHead(),
    eyes: {
      open: [drawLens(-47, -95, 22), drawLens(47, -93, 18.5)],
      closed: [
        drawClosedEye(-47, -98, 20, LENS),
        drawClosedEye(47, -96, 17, LENS),
      ],
    },
    mouths: drawSmileMouths({ y: -60, scale: 0.95 }),
    appendages: [
      {
        id: 'antenna',
        parentId: 'head',
        joint: { x: 0, y: -184 },
        tip: { x: 15, y: -254 },
        maxAngle: 40,
        artwork: [
          drawThread(ANTENNA_COIL, STEEL, 6),
          drawPadded(pompom, FELT.coral),
        ],
      },
    ],
  };
}

export default {
  order: 3,
  name: 'Bolt',
  species: { en: 'Robot', de: 'Roboter' },
  proOnly: false,
  cardColor: CARD.butter,
  thumbnailPose: 'wave',
  proportions: STANDARD_PROPORTIONS,
  drawParts,
} satisfies PuppetSource;
