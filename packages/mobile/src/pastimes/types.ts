// A small scene that a buddy plays when left alone.

import type { Clip } from '../buddies/clipTypes';

export interface Pastime {
  id: string;
  /** Also the caption, so at most three words. */
  name: string;
  minIdleSec: number;
  clip: Clip & Required<Pick<Clip, 'loop' | 'end' | 'props'>>;
}
