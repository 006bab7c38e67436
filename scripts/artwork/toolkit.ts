// The drawing vocabulary of item sources. Lengths are art units: a puppet is about 590 tall.
export * from './collections';
export * from './felt/hardware';
export * from './felt/palette';
export * from './felt/pieces';
export * from './felt/thread';
export type * from './source-types';
export * from './svg/markup';
export * from './svg/paths';
