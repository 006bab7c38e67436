'worklet';

import { convertToRadians } from './angle';
import type { Point } from './point';

/** An affine transform: x' = a·x + c·y + tx, y' = b·x + d·y + ty. */
export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  tx: number;
  ty: number;
}

export const IDENTITY_MATRIX: Matrix = { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 };

export interface MatrixComponents {
  /** The input point that is mapped to `position`; the centre of rotation and scale. */
  pivot: Point;
  position: Point;
  /** Degrees clockwise, applied after the scale. */
  rotation: number;
  scaleX: number;
  scaleY: number;
}

export function composeMatrix({
  pivot,
  position,
  rotation,
  scaleX,
  scaleY,
}: MatrixComponents): Matrix {
  const radians = convertToRadians(rotation);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const a = cosine * scaleX;
  const b = sine * scaleX;
  const c = -sine * scaleY;
  const d = cosine * scaleY;
  return {
    a,
    b,
    c,
    d,
    tx: position.x - a * pivot.x - c * pivot.y,
    ty: position.y - b * pivot.x - d * pivot.y,
  };
}

/** Returns the transform that maps `pivot` to `position`, and scales both axes about it. */
export function createScaleMatrix(
  pivot: Point,
  position: Point,
  scale: number,
): Matrix {
  return composeMatrix({
    pivot,
    position,
    rotation: 0,
    scaleX: scale,
    scaleY: scale,
  });
}

/** Returns the transform that applies `inner` and then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return {
    a: outer.a * inner.a + outer.c * inner.b,
    b: outer.b * inner.a + outer.d * inner.b,
    c: outer.a * inner.c + outer.c * inner.d,
    d: outer.b * inner.c + outer.d * inner.d,
    tx: outer.a * inner.tx + outer.c * inner.ty + outer.tx,
    ty: outer.b * inner.tx + outer.d * inner.ty + outer.ty,
  };
}

/** The determinant of the matrix must not be 0. */
export function invertMatrix({ a, b, c, d, tx, ty }: Matrix): Matrix {
  const determinant = a * d - b * c;
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    tx: (c * ty - d * tx) / determinant,
    ty: (b * tx - a * ty) / determinant,
  };
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  return {
    x: matrix.a * x + matrix.c * y + matrix.tx,
    y: matrix.b * x + matrix.d * y + matrix.ty,
  };
}

/** Transforms a displacement, which the translation does not affect. */
export function transformVector(matrix: Matrix, { x, y }: Point): Point {
  return { x: matrix.a * x + matrix.c * y, y: matrix.b * x + matrix.d * y };
}

/** Returns the scale factor of a matrix that scales both axes equally. */
export function getMatrixScale(matrix: Matrix): number {
  return Math.hypot(matrix.a, matrix.b);
}

/** Returns the row-major 3x3 array that `SkCanvas.concat` accepts. */
export function convertToRowMajor({ a, b, c, d, tx, ty }: Matrix): number[] {
  return [a, c, tx, b, d, ty, 0, 0, 1];
}
