// A cat that is drawn by touch, with every brush and the bucket.
import type { Page } from '@playwright/test';
import { svgPathProperties } from 'svg-path-properties';
import type { Point } from '../../src/geometry/point';
import { getTranslator } from '../browser/controls';
import {
  drawStroke,
  selectTool,
  setSlider,
  tapCanvas,
} from '../browser/draw-flows';

const SAMPLE_SPACING = 48;

// SVG paths of the left half, in canvas pixels.
const CAT_OUTLINES = [
  'M810,452C560,430 380,560 372,760C366,930 560,1010 810,1000',
  'M450,600C400,480 410,360 450,290C540,310 630,390 680,470',
  'M620,975C560,1100 545,1300 552,1450C620,1485 700,1490 810,1488',
  'M600,1050L300,1230C210,1290 270,1410 370,1360L580,1230',
  'M580,1440L560,1800C440,1820 430,1930 540,1930L700,1930C740,1800 745,1600 750,1470',
];
const CAT_DETAILS = [
  'M768,790C764,880 690,890 660,836',
  'M470,790Q370,750 270,760',
  'M470,845Q380,835 290,870',
  'M350,1185L445,1330',
  'M540,1790L740,1812',
];
const CAT_STRIPES = [
  'M600,1130Q690,1165 790,1160',
  'M588,1260Q690,1295 790,1290',
  'M585,1385Q690,1420 790,1415',
];
const CAT_MARKINGS = ['M768,490L768,600', 'M670,500L690,580'];
const NEON_SHAPES = [
  'M200,250L235,350L340,355L258,420L288,520L200,462L112,520L142,420L60,355L165,350Z',
  'M1330,520C1160,400 1250,270 1335,370C1430,280 1510,420 1330,520',
];

export function samplePath(path: string, spacing = SAMPLE_SPACING): Point[] {
  const properties = new svgPathProperties(path);
  const length = properties.getTotalLength();
  const stepCount = Math.ceil(length / spacing);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    properties.getPointAtLength((length * index) / stepCount),
  );
}

/** Draws three layers: the cat, its pastel markings and neon shapes. */
export async function drawCat(page: Page): Promise<void> {
  const t = await getTranslator(page);
  const tapButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).tap();
  const selectColor = (name: string) => page.getByRole('radio', { name }).tap();
  const toggleSymmetry = () =>
    page.getByRole('switch', { name: t('draw.symmetry') }).tap();
  async function drawPaths(paths: string[], spacing?: number) {
    for (const path of paths) {
      await drawStroke(page, samplePath(path, spacing));
    }
  }
  async function addLayer() {
    await tapButton(t('draw.layers'));
    await tapButton(t('draw.addLayer'));
    await tapButton(t('draw.layers'));
  }

  await toggleSymmetry();
  await drawPaths([...CAT_OUTLINES, ...CAT_DETAILS]);
  await selectTool(page, 'fill');
  const areas = [
    {
      color: t('color.yellow'),
      seeds: [
        { x: 768, y: 600 },
        { x: 500, y: 420 },
        { x: 1036, y: 420 },
        { x: 320, y: 1300 },
        { x: 1216, y: 1300 },
      ],
    },
    {
      color: t('color.teal'),
      seeds: [
        { x: 768, y: 1200 },
        { x: 480, y: 1200 },
        { x: 1056, y: 1200 },
      ],
    },
    {
      color: t('color.purple'),
      seeds: [
        { x: 650, y: 1650 },
        { x: 886, y: 1650 },
      ],
    },
    {
      color: t('color.red'),
      seeds: [
        { x: 600, y: 1870 },
        { x: 936, y: 1870 },
      ],
    },
  ];
  for (const { color, seeds } of areas) {
    await selectColor(color);
    for (const seed of seeds) {
      await tapCanvas(page, seed);
    }
  }
  await selectTool(page, 'ink');
  await selectColor(t('color.black'));
  await setSlider(page, t('draw.size'), 0.76);
  await tapCanvas(page, { x: 610, y: 700 });
  await setSlider(page, t('draw.size'), 0.66);
  await tapCanvas(page, { x: 760, y: 785 });
  await setSlider(page, t('draw.size'), 0.48);
  await selectColor(t('color.white'));
  await tapCanvas(page, { x: 620, y: 685 });

  await addLayer();
  await selectTool(page, 'pastel');
  await drawPaths(CAT_STRIPES);
  await selectColor(t('color.orange'));
  await drawPaths(CAT_MARKINGS);
  await selectColor(t('color.red'));
  await drawPaths([
    'M500,800L560,810L505,835L560,830',
    'M480,370L490,470L560,430L490,380',
  ]);
  await toggleSymmetry();

  await addLayer();
  await selectTool(page, 'neon');
  await selectColor(t('color.pink'));
  await drawPaths(NEON_SHAPES, 26);
  await selectTool(page, 'ink');
  await selectColor(t('color.black'));
}
