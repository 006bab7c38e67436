import {
  paintCharacter,
  type PaintedCharacter,
  renderCharacter,
} from '../../test/builders/drawn-characters';
import { getPixelDifference } from '../drawing/raster/pixel-color';
import { getPixel, type Raster } from '../drawing/raster/raster';
import type { Bone } from '../project/schema/bone';
import { createBone, createBoneChain } from '../rig/create-bone';
import { setFittedSkeleton } from '../rig/set-skeleton';
import { createSkinGrid, createSkinMesh } from '../rig/skinning/skin-mesh';
import { drawImageInRect } from './draw-image';
import { drawCircle, drawLine } from './draw-shapes';
import { sampleBitmaps } from './sample-artwork';
import { getSkinMesh } from './skin-mesh-cache';
import { renderImage } from './surface';

const VIEW = { x: 0, y: 0, width: 900, height: 900 };
const [SHOULDER, ELBOW, HAND] = [100, 400, 700].map(x => ({ x, y: 400 }));

function addSkeleton({ character, images }: PaintedCharacter, bones: Bone[]) {
  return { character: setFittedSkeleton(character, bones), images };
}

function countDifferentPixels(
  first: Raster,
  second: Raster,
  tolerance: number,
) {
  return first.pixels.filter(
    (pixel, index) =>
      pixel !== second.pixels[index] &&
      getPixelDifference(pixel, second.pixels[index]) > tolerance,
  ).length;
}

function countOpaquePixels({ pixels }: Raster) {
  return pixels.filter(pixel => pixel >>> 24 >= 128).length;
}

const arm = addSkeleton(
  paintCharacter(canvas => {
    drawLine(canvas, SHOULDER, HAND, { color: '#45B8AC', strokeWidth: 100 });
    drawCircle(canvas, HAND, 30, { color: '#FF0000' });
    drawCircle(canvas, { x: 300, y: 200 }, 2, { color: '#000000' });
  }),
  createBoneChain([SHOULDER, ELBOW, HAND], null),
);
const armBitmap = arm.character.layers[0].bitmap!;

test('the mesh reproduces the drawing at rest, detached specks included', () => {
  const meshedDrawing = renderCharacter(arm, [0, 1e-6], VIEW);
  expect(
    countDifferentPixels(meshedDrawing, renderCharacter(arm, [0, 0], VIEW), 2),
  ).toBe(0);
});

test('the hand follows a bent elbow', () => {
  expect(getPixel(renderCharacter(arm, [0, 90], VIEW), 400, 700)).toBe(
    0xff0000ff,
  );
});

test('a bent elbow has no tear', () => {
  const elbowArea = { x: ELBOW.x - 32, y: ELBOW.y - 32, width: 64, height: 64 };
  expect(countOpaquePixels(renderCharacter(arm, [0, 120], elbowArea))).toBe(
    64 * 64,
  );
});

test('a hand beside a hip does not drag the hip', () => {
  const [neck, pelvis] = [
    { x: 300, y: 150 },
    { x: 300, y: 700 },
  ];
  const armJoints = [
    { x: 400, y: 150 },
    { x: 500, y: 400 },
    { x: 474, y: 680 },
  ];
  const torso = createBone(pelvis, neck);
  const figure = addSkeleton(
    paintCharacter(canvas => {
      drawLine(canvas, neck, pelvis, { color: '#45B8AC', strokeWidth: 240 });
      drawLine(canvas, armJoints[0], armJoints[1], {
        color: '#FFC566',
        strokeWidth: 60,
      });
      drawLine(canvas, armJoints[1], armJoints[2], {
        color: '#FFC566',
        strokeWidth: 60,
      });
    }),
    [torso, ...createBoneChain(armJoints, torso.id)],
  );
  const hipArea = { x: 300, y: 550, width: 135, height: 250 };
  const raisedPose = renderCharacter(figure, [0, -30, -60], hipArea);
  expect(
    countDifferentPixels(
      raisedPose,
      renderCharacter(figure, [0, 0, 0], hipArea),
      2,
    ),
  ).toBe(0);
});

test('a mesh from an image at one eighth of the size gives nearly the same picture', () => {
  const fullImage = arm.images.get(armBitmap.file.mediaKey)!;
  const smallBounds = {
    x: 0,
    y: 0,
    width: Math.ceil(fullImage.width() / 8),
    height: Math.ceil(fullImage.height() / 8),
  };
  const smallImage = renderImage(smallBounds, canvas =>
    drawImageInRect(canvas, fullImage, smallBounds),
  );
  const bitmap = {
    ...armBitmap,
    file: { ...armBitmap.file, mediaKey: 'copy' },
  };
  const character = {
    ...arm.character,
    layers: [{ ...arm.character.layers[0], bitmap }],
  };
  getSkinMesh(character, new Map([['copy', smallImage]]));

  const expected = renderCharacter(arm, [0, 90], VIEW);
  const actual = renderCharacter(
    { character, images: new Map([['copy', fullImage]]) },
    [0, 90],
    VIEW,
  );
  expect(countDifferentPixels(actual, expected, 128)).toBeLessThan(
    0.01 * countOpaquePixels(expected),
  );
});

test('changing a pin reuses the mesh', () => {
  const bones = arm.character.bones.map(bone => ({ ...bone, pinned: true }));
  expect(getSkinMesh({ ...arm.character, bones }, arm.images)).toBe(
    getSkinMesh(arm.character, arm.images),
  );
});

test('draws nothing while the image is not loaded', () => {
  expect(
    countOpaquePixels(
      renderCharacter({ ...arm, images: new Map() }, [0, 90], VIEW),
    ),
  ).toBe(0);
});

test('a mouth follows its bone', () => {
  const mouth = {
    ...HAND,
    setId: 'smile',
    boneId: arm.character.bones[1].id,
    scale: 1,
    rotation: 0,
    drawnShapes: null,
    coverColor: '#0000FF',
  };
  const raster = renderCharacter(
    { ...arm, character: { ...arm.character, mouth } },
    [0, 90],
    VIEW,
  );
  expect(getPixel(raster, 400, 700)).toBe(0xffff0000);
});

test("R5: with a joint 50 px outside the artwork, each vertex's weights sum to 1", () => {
  const bones = createBoneChain(
    [SHOULDER, { x: ELBOW.x, y: ELBOW.y + 100 }, HAND],
    null,
  );
  const { influences } = createSkinMesh(
    sampleBitmaps([armBitmap], arm.images, createSkinGrid),
    bones,
  )!;
  const weightSums = influences.map(vertex =>
    vertex.reduce((sum, { weight }) => sum + weight, 0).toFixed(6),
  );
  expect(new Set(weightSums)).toEqual(new Set(['1.000000']));
});
