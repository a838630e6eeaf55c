// The action of a swipeable row, which each Touchable in the row offers to
// screen readers.

import { createContext } from 'react';

interface SwipeAction {
  label: string;
  onActivate: () => void;
  /** True during and after a swipe, whose release must not press the row. */
  isRevealed: boolean;
}

export const SwipeActionContext = createContext<SwipeAction | null>(null);
