// These tests draw with Skia, which tests inside src/rig do not load.
import type { SkCanvas } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { getDistance } from '../../src/geometry/point';
import { CHARACTER_CANVAS_SIZE } from '../../src/project/scene-size';
import { skeletonSchema } from '../../src/project/schema/bone';
import { drawLine } from '../../src/render/draw-shapes';
import { sampleDrawing } from '../../src/render/sample-artwork';
import {
  createAutoRigGrid,
  fitSkeleton,
  SKELETON_KINDS,
  type SkeletonKind,
} from '../../src/rig/auto-rig/auto-rig';
import { getRestTip } from '../../src/rig/forward-kinematics';
import { getArmRoles, getLegRoles, SIDES } from '../../src/rig/limb-roles';
import { createSampleGrid } from '../../src/rig/mask/silhouette';
import { createSkinMesh } from '../../src/rig/skinning/skin-mesh';
import {
  drawFigure,
  type Figure,
  FIGURES,
  getFigureLimbs,
} from '../builders/figures';
import { pointArbitrary } from '../builders/skeletons';

/** The shortest figure's height, in canvas pixels. */
const FIGURE_HEIGHT = 1380;

function fitDrawing(
  draw: (canvas: SkCanvas) => void,
  kind: SkeletonKind = 'biped',
) {
  return fitSkeleton(
    sampleDrawing(
      createAutoRigGrid({ x: 0, y: 0, ...CHARACTER_CANVAS_SIZE }),
      draw,
    ),
    kind,
  );
}

function fitFigure(figure: Figure) {
  return fitDrawing(canvas => drawFigure(canvas, figure))!;
}

function drawBar(
  canvas: SkCanvas,
  [fromX, fromY, toX, toY]: number[],
  strokeWidth: number,
) {
  drawLine(
    canvas,
    { x: fromX, y: fromY },
    { x: toX, y: toY },
    { color: '#000000', strokeWidth },
  );
}

test.each(Object.entries(FIGURES))(
  'the mean joint error on the %s figure is under 4.3% of its height',
  (_, figure) => {
    const { bones } = fitFigure(figure);
    const errors = SIDES.flatMap(side => {
      const { arm, leg } = getFigureLimbs(figure)[side];
      const expectedJoints = [...arm.slice(0, 3), ...leg.slice(0, 3)].map(
        ([x, y]) => ({ x, y }),
      );
      return [...getArmRoles(side), ...getLegRoles(side)].map((role, index) =>
        getDistance(
          bones.find(bone => bone.role === role)!,
          expectedJoints[index],
        ),
      );
    });
    expect(
      errors.reduce((sum, error) => sum + error) / errors.length,
    ).toBeLessThan(0.043 * FIGURE_HEIGHT);
  },
);

test.each([
  ['outline', true],
  ['standard', false],
] as const)('isUnfilledOutline of the %s figure is %s', (name, expected) => {
  expect(fitFigure(FIGURES[name]).isUnfilledOutline).toBe(expected);
});

test('a tail gets bones with follow-through', () => {
  const tailBones = fitFigure(FIGURES.tail).bones.filter(
    bone => bone.hasFollowThrough,
  );
  expect(
    getDistance(getRestTip(tailBones.at(-1)!), { x: 128, y: 1240 }),
  ).toBeLessThan(60);
});

test('limbs that the silhouette does not show can swing only a little', () => {
  const { bones } = fitDrawing(canvas =>
    drawBar(canvas, [768, 400, 768, 1600], 500),
  )!;
  expect(
    bones.find(bone => bone.role === 'leftUpperArm')!.maxAngle,
  ).toBeLessThan(20);
});

test('a chain runs from one end of a worm to the other', () => {
  const { bones } = fitDrawing(
    canvas => drawBar(canvas, [300, 1700, 1200, 400], 120),
    'chain',
  )!;
  const endErrors = [
    getDistance(bones[0], { x: 300, y: 1700 }),
    getDistance(getRestTip(bones.at(-1)!), { x: 1200, y: 400 }),
  ];
  expect(Math.max(...endErrors)).toBeLessThan(60);
});

test("a quadruped's legs lie on the drawn legs", () => {
  const legXs = [300, 500, 900, 1100];
  const { bones } = fitDrawing(canvas => {
    drawBar(canvas, [350, 900, 1100, 900], 400);
    legXs.forEach(x => drawBar(canvas, [x, 1000, x, 1500], 80));
  }, 'quadruped')!;
  const kneeXs = bones
    .filter(bone => bone.y > 1300)
    .map(bone => Math.round(bone.x / 50) * 50);
  expect(kneeXs).toEqual(legXs);
});

test('a blank drawing has no skeleton', () => {
  expect(fitDrawing(() => {})).toBeNull();
});

test('any scribble gets a valid skeleton and a finite mesh', () => {
  const grid = createSampleGrid(
    { x: -500, y: -500, width: 1000, height: 1000 },
    25,
  );
  const strokesArbitrary = fc.array(
    fc.tuple(pointArbitrary, pointArbitrary, fc.integer({ min: 20, max: 200 })),
    { minLength: 1, maxLength: 6 },
  );
  fc.assert(
    fc.property(
      strokesArbitrary,
      fc.constantFrom(...SKELETON_KINDS),
      (strokes, kind) => {
        const artwork = sampleDrawing(grid, canvas =>
          strokes.forEach(([from, to, strokeWidth]) =>
            drawLine(canvas, from, to, { color: '#000000', strokeWidth }),
          ),
        );
        const bones = skeletonSchema.parse(fitSkeleton(artwork, kind)!.bones);
        expect(
          createSkinMesh(artwork, bones)!
            .influences.flat()
            .every(({ weight }) => Number.isFinite(weight)),
        ).toBe(true);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});
