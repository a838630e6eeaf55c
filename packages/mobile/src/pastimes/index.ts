// The list of pastimes.

import { balloon } from './balloon';
import { blocks } from './blocks';
import { bubbles } from './bubbles';
import { dog } from './dog';
import { drawing } from './drawing';
import { fishing } from './fishing';
import { juggling } from './juggling';
import { knitting } from './knitting';
import { paperPlanes } from './paperPlanes';
import { piano } from './piano';
import { plant } from './plant';
import { puzzleCube } from './puzzleCube';
import { stargazing } from './stargazing';
import { tea } from './tea';
import type { Pastime } from './types';
import { weights } from './weights';

export const PASTIMES: readonly Pastime[] = [
  piano,
  puzzleCube,
  paperPlanes,
  plant,
  drawing,
  bubbles,
  dog,
  juggling,
  fishing,
  tea,
  knitting,
  stargazing,
  blocks,
  weights,
  balloon,
];
