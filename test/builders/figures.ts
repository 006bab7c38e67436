// Drawn characters on a 1536x2048 canvas. Their limbs are drawn through known joints.
import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import { drawWithPaint } from '../../src/render/draw-shapes';

type Coordinates = [x: number, y: number][];

/** A round-capped polyline. One point gives a disc. */
interface Part {
  points: Coordinates;
  width: number;
  color: string;
}

export interface Figure {
  style: 'filled' | 'outline';
  head: Part;
  body: Part[];
  /** Shoulder, elbow, wrist and fingertips. */
  leftArm: Coordinates;
  /** Hip, knee, ankle and toes. */
  leftLeg: Coordinates;
  /** Without these, the right limbs mirror the left ones. */
  rightArm?: Coordinates;
  rightLeg?: Coordinates;
  armWidth: number;
  legWidth: number;
}

const CENTER_X = 768;
const LINE_WIDTH = 10;
const [INK, SKIN, SHIRT, TROUSERS] = [
  '#2B2540',
  '#FFC566',
  '#45B8AC',
  '#8373DB',
];

/** Parses `"x,y x,y"`, where x is relative to the canvas's centre. */
function parsePoints(text: string): Coordinates {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return [CENTER_X + x, y];
  });
}

function buildPart(points: string, width: number, color = SKIN): Part {
  return { points: parsePoints(points), width, color };
}

const NECK = buildPart('0,500 0,700', 90);
const TORSO = buildPart('0,800 0,1100', 320, SHIRT);
const STANDARD: Figure = {
  style: 'filled',
  head: buildPart('0,420', 380),
  body: [NECK, TORSO],
  leftArm: parsePoints('150,790 340,900 520,1010 570,1040'),
  leftLeg: parsePoints('90,1230 130,1500 150,1780 250,1800'),
  armWidth: 90,
  legWidth: 110,
};
const STICK: Figure = {
  ...STANDARD,
  body: [buildPart('0,600 0,1230', 0)],
  leftArm: parsePoints('0,790 230,880 440,990 480,1010'),
  leftLeg: parsePoints('0,1230 140,1500 260,1780 350,1785'),
  armWidth: 0,
  legWidth: 0,
};
const RAISED_ARM = parsePoints('150,760 380,580 450,280 460,200');
const SKIRT = [-260, -130, 0, 130, 260].map(x =>
  buildPart(`0,1000 ${x},1330`, 170, TROUSERS),
);

export const FIGURES = {
  standard: STANDARD,
  outline: { ...STANDARD, style: 'outline' },
  tPose: {
    ...STANDARD,
    leftArm: parsePoints('150,780 380,780 610,780 670,780'),
  },
  armsUp: { ...STANDARD, leftArm: RAISED_ARM },
  armsDown: {
    ...STANDARD,
    leftArm: parsePoints('160,760 260,990 260,1220 260,1290'),
  },
  waving: {
    ...STANDARD,
    leftArm: RAISED_ARM,
    rightArm: parsePoints('-150,790 -310,950 -380,1160 -395,1220'),
  },
  bentElbows: {
    ...STANDARD,
    leftArm: parsePoints('150,800 420,800 420,540 420,480'),
  },
  stick: STICK,
  stickArmsUp: {
    ...STICK,
    leftArm: parsePoints('0,860 260,700 470,500 500,470'),
  },
  skirt: {
    ...STANDARD,
    body: [NECK, ...SKIRT, buildPart('0,790 0,950', 280, SHIRT)],
    leftLeg: parsePoints('100,1400 100,1600 100,1780 200,1800'),
    legWidth: 70,
  },
  largeHead: {
    ...STANDARD,
    head: buildPart('0,600', 900),
    body: [buildPart('0,1150 0,1380', 300, SHIRT)],
    leftArm: parsePoints('140,1200 280,1270 410,1340 450,1360'),
    leftLeg: parsePoints('85,1500 100,1660 110,1820 190,1830'),
  },
  smallHead: {
    ...STANDARD,
    head: buildPart('0,480', 200),
    body: [NECK, buildPart('0,920 0,980', 620, SHIRT)],
    leftArm: parsePoints('290,830 450,900 600,990 640,1020'),
  },
  tail: {
    ...STANDARD,
    body: [
      buildPart('-100,1150 -330,1300 -520,1330 -640,1240', 70),
      NECK,
      TORSO,
    ],
  },
  longEars: {
    ...STANDARD,
    body: [buildPart('-170,50 0,420 170,50', 70), NECK, TORSO],
  },
  neckless: {
    ...STANDARD,
    head: buildPart('0,850', 800),
    body: [],
    leftArm: parsePoints('400,860 530,930 650,1010 680,1030'),
    armWidth: 30,
    legWidth: 30,
  },
  detachedHead: { ...STANDARD, body: [TORSO] },
  running: {
    ...STANDARD,
    leftLeg: parsePoints('110,1210 380,1330 380,1620 480,1630'),
    rightLeg: parsePoints('-90,1230 -190,1500 -350,1740 -300,1820'),
  },
  handsOnHips: {
    ...STANDARD,
    leftArm: parsePoints('150,770 440,950 220,1130 170,1160'),
    armWidth: 60,
  },
  hairOverArms: {
    ...STANDARD,
    body: [buildPart('-290,1000 -170,380 170,380 290,1000', 110), NECK, TORSO],
    armWidth: 20,
  },
  holdingStaff: {
    ...STANDARD,
    body: [buildPart('550,300 550,1750', 20), NECK, TORSO],
  },
  wings: {
    ...STANDARD,
    body: [buildPart('-500,570 0,830 500,570', 170), NECK, TORSO],
    leftArm: parsePoints('150,920 340,1030 520,1140 570,1170'),
    armWidth: 50,
  },
  tinyLimbs: {
    ...STANDARD,
    head: buildPart('0,330', 240),
    body: [buildPart('0,830 0,1200', 800, SHIRT)],
    leftArm: parsePoints('400,1050 480,1060 560,1070 590,1075'),
    leftLeg: parsePoints('130,1580 140,1690 150,1800 220,1810'),
    armWidth: 40,
    legWidth: 50,
  },
} satisfies Record<string, Figure>;

function mirrorPoints(points: Coordinates): Coordinates {
  return points.map(([x, y]) => [2 * CENTER_X - x, y]);
}

export function getFigureLimbs({
  leftArm,
  leftLeg,
  rightArm = mirrorPoints(leftArm),
  rightLeg = mirrorPoints(leftLeg),
}: Figure) {
  return {
    left: { arm: leftArm, leg: leftLeg },
    right: { arm: rightArm, leg: rightLeg },
  };
}

function drawPart(
  canvas: SkCanvas,
  { points, width, color }: Part,
  blendMode = BlendMode.SrcOver,
) {
  drawWithPaint({ color, strokeWidth: width }, paint => {
    paint.setBlendMode(blendMode);
    points.forEach((point, index) =>
      canvas.drawLine(...(points[index - 1] ?? point), ...point, paint),
    );
  });
}

export function drawFigure(canvas: SkCanvas, figure: Figure) {
  const limbs = Object.values(getFigureLimbs(figure));
  const parts = [
    ...limbs.map(({ leg }) => ({
      points: leg,
      width: figure.legWidth,
      color: TROUSERS,
    })),
    ...limbs.map(({ arm }) => ({
      points: arm,
      width: figure.armWidth,
      color: SKIN,
    })),
    ...figure.body,
    figure.head,
  ];
  parts.forEach(part =>
    drawPart(canvas, {
      ...part,
      width: part.width + 2 * LINE_WIDTH,
      color: INK,
    }),
  );
  parts
    .filter(part => part.width > 0)
    .forEach(part =>
      drawPart(
        canvas,
        part,
        figure.style === 'outline' ? BlendMode.Clear : BlendMode.SrcOver,
      ),
    );
  const [[x, y]] = figure.head.points;
  for (const direction of [-1, 1]) {
    drawPart(canvas, {
      points: [[x + (direction * figure.head.width) / 6, y - 20]],
      width: 36,
      color: INK,
    });
  }
}
