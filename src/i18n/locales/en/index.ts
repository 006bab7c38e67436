import { account } from './account';
import { assembler } from './assembler';
import { bubble } from './bubble';
import { capture } from './capture';
import { common } from './common';
import { draw } from './draw';
import { editor } from './editor';
import { exporting } from './export';
import { films } from './films';
import { home } from './home';
import { legal } from './legal';
import { motions } from './motions';
import { music } from './music';
import { newProject } from './new-project';
import { paywall } from './paywall';
import { photo } from './photo';
import { puppetLibrary } from './puppet-library';
import { puppetry } from './puppetry';
import { rig } from './rig';
import { settings } from './settings';
import { sounds } from './sounds';
import { sync } from './sync';
import { voice } from './voice';

export const en = {
  ...account,
  ...assembler,
  ...bubble,
  ...capture,
  ...common,
  ...draw,
  ...editor,
  ...exporting,
  ...films,
  ...home,
  ...legal,
  ...motions,
  ...music,
  ...newProject,
  ...paywall,
  ...photo,
  ...puppetLibrary,
  ...puppetry,
  ...rig,
  ...settings,
  ...sounds,
  ...sync,
  ...voice,
};
