import bow from './bow.json';
import cheer from './cheer.json';
import dance from './dance.json';
import disco from './disco.json';
import fall from './fall.json';
import idle from './idle.json';
import jump from './jump.json';
import laugh from './laugh.json';
import march from './march.json';
import run from './run.json';
import sad from './sad.json';
import shrug from './shrug.json';
import talk from './talk.json';
import walk from './walk.json';
import wave from './wave.json';

export default [
  idle,
  wave,
  dance,
  jump,
  walk,
  talk,
  disco,
  run,
  cheer,
  laugh,
  sad,
  shrug,
  march,
  bow,
  fall,
];
