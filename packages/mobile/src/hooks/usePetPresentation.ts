// Reads one field of what the pet presents, and renders only when it changes.

import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import type { PetPresentation } from '../services/pet/types';

export function usePetPresentation<Field extends keyof PetPresentation>(
  field: Field
): PetPresentation[Field] {
  const { pet } = useRuntime().services;
  const subscribe = useCallback(
    (onChange: () => void) => pet.events.on('presentation', onChange),
    [pet]
  );
  return useSyncExternalStore(subscribe, () => pet.getPresentation()[field]);
}
