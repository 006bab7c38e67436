// The default export of each item's file has one of the `Source` types. Its id is the file name.
import type { EyeState, LocalizedText } from '../../src/catalog/artwork-types';
import type { Point } from '../../src/geometry/point';
import type { Rect, Size } from '../../src/geometry/rect';
import type { MouthShape } from '../../src/project/schema/character';
import type { PoseName } from './rig/poses';
import type { Proportions } from './rig/proportions';
import type { Markup } from './svg/markup';

export type Eyes = Record<EyeState, Markup>;
export type Mouths = Record<MouthShape, Markup>;

/** An ear, tail or similar part on a follow-through bone. Its geometry is in the parent's space. */
export interface Appendage {
  id: string;
  parentId: 'torso' | 'head';
  /** Must be covered by both the parent and `artwork`. */
  joint: Point;
  tip: Point;
  /** Rotation limit in degrees, in either direction. */
  maxAngle: number;
  artwork: Markup;
  /** Adds a reflected copy. The original is at positive x. */
  isPaired?: boolean;
  /** Paints over the parent instead of behind it. */
  isInFront?: boolean;
}

/** Each part has its joint at the origin. Limbs are the ones at positive x and extend along +y. */
export interface PuppetParts {
  upperArm: Markup;
  lowerArm: Markup;
  hand: Markup;
  upperLeg: Markup;
  lowerLeg: Markup;
  foot: Markup;
  torso: Markup;
  head: Markup;
  /** In the space of `head`. */
  eyes: Eyes;
  /** In the space of `head`. */
  mouths: Mouths;
  appendages: Appendage[];
}

export interface Figure {
  proportions: Proportions;
  drawParts(): PuppetParts;
}

export interface ItemSource {
  /** Ascending sort key within the category. Items without one follow, by id. */
  order?: number;
}

export interface PuppetSource extends ItemSource, Figure {
  name: string;
  species: LocalizedText;
  proOnly: boolean;
  cardColor: string;
  thumbnailPose: PoseName;
}

export interface BackdropSource extends ItemSource {
  title: LocalizedText;
  /** Called once for each aspect ratio. Puppets stand at 90% of the height. */
  draw(size: Size): Markup;
}

export interface PropSource extends ItemSource {
  title: LocalizedText;
  /** The bake centres the result on the origin. */
  draw(): Markup;
}

export interface FaceSource<
  States extends Record<string, Markup>,
> extends ItemSource {
  title: LocalizedText;
  /** The result is centred on the origin and about 100 units wide. */
  draw(): States;
}

export interface IllustrationSource extends ItemSource {
  viewBox: Rect;
  pixelWidth: number;
  draw(): Markup;
}
