import {
  buildEllipse,
  drawButton,
  drawFill,
  drawSewn,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

const PANELS = [
  {
    path: 'M-20,-34C-60,-30 -84,0 -90,30L-100,-70L-60,-90C-44,-70 -30,-52 -20,-34Z',
    color: FELT.teal,
  },
  {
    path: 'M-20,-34C-46,0 -50,50 -30,90L40,90C40,40 16,-6 -20,-34Z',
    color: FELT.red,
  },
  {
    path: 'M-20,-34C20,-36 64,-14 90,24L90,-70L30,-86C6,-74 -10,-56 -20,-34Z',
    color: FELT.mustard,
  },
];

function drawBall(): Markup {
  const inlay = PANELS.map(({ path, color }) => drawFill(path, color));
  return [
    drawSewn(buildEllipse(0, 0, 78), FELT.white, { inlay, thread: FELT.oat }),
    drawButton(-20, -34, 13, FELT.denim),
  ];
}

export default {
  title: { en: 'Ball', de: 'Ball' },
  draw: drawBall,
} satisfies PropSource;
