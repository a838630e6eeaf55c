// A screen-reader action that a wrapper adds to each Touchable inside it.

import { createContext } from 'react';

interface AccessibilityAction {
  label: string;
  onActivate: () => void;
}

export const AccessibilityActionContext =
  createContext<AccessibilityAction | null>(null);
