import type { Rect, Size } from '../geometry/rect';
import type { Bone } from '../project/schema/bone';
import type { MouthShape } from '../project/schema/character';
import type { Aspect } from '../project/schema/project';
import type { AssetModule } from '../services/bundled-assets';

/** A bundled bitmap and the axis-aligned rectangle that it is drawn into. */
export interface Sprite {
  asset: AssetModule;
  pixelSize: Size;
  bounds: Rect;
}

export type EyeState = 'open' | 'closed';

/** Sprites are baked in the rest pose, so their bounds are in character space. */
export type PuppetPart =
  | { kind: 'body'; boneId: string; sprite: Sprite }
  | { kind: 'mouth'; boneId: string; sprites: Record<MouthShape, Sprite> }
  | { kind: 'eyes'; boneId: string; sprites: Record<EyeState, Sprite> };

interface ArtworkItem {
  id: string;
  /** A small bitmap for pickers. */
  thumbnail: AssetModule;
}

export interface LocalizedText {
  en: string;
  de: string;
}

/** Character space is art units with the pelvis at the origin. */
export interface Puppet extends ArtworkItem {
  name: string;
  species: LocalizedText;
  proOnly: boolean;
  /** The felt colour behind the puppet on its card. */
  cardColor: string;
  /** A square close-up of the head on `cardColor`. */
  portrait: AssetModule;
  /** Contains the rest pose. The soles are on its bottom edge. */
  bounds: Rect;
  bones: Bone[];
  /** Back to front. */
  parts: PuppetPart[];
}

export interface Backdrop extends ArtworkItem {
  title: LocalizedText;
  /** One opaque sprite per aspect ratio, whose bounds are the whole scene. */
  sprites: Record<Aspect, Sprite>;
}

/** The sprite is centred on the origin, in art units. */
export interface Prop extends ArtworkItem {
  title: LocalizedText;
  sprite: Sprite;
}

/** A mouth or pair of eyes for drawn characters: centred on the origin and about 100 units wide. */
export interface FaceSet<State extends string> extends ArtworkItem {
  title: LocalizedText;
  sprites: Record<State, Sprite>;
}
