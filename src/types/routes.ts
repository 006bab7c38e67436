import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Without an id, the screen creates the character or layer. */
type DrawTarget =
  | { kind: 'character'; characterId?: string }
  | { kind: 'sceneLayer'; layerId?: string };

/**
 * Every route from Editor to Export acts on the editor store's open project
 * and active scene, and has Editor below it in the stack.
 */
export type RouteParameters = {
  Home: { tab: 'projects' | 'films' } | undefined;
  NewProject: undefined;
  Editor: undefined;
  PuppetLibrary: undefined;
  Draw: DrawTarget;
  PhotoImport: undefined;
  Rig: { characterId: string; initialMode?: 'face' };
  Bubble: { bubbleId: string } | { newStyle: 'speech' | 'text' };
  MotionCapture: undefined;
  VoiceRecord: undefined;
  Assembler: undefined;
  Music: undefined;
  Export: { scope: 'scene' | 'cartoon' };
  FilmPlayer: { filmId: string };
  /** `proItemNames` are the Pro items that block an export. */
  Paywall: { proItemNames: string[] } | undefined;
  Legal: { page: 'terms' | 'privacy' };
  Settings: undefined;
  SignIn: undefined;
  RecentlyDeleted: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
