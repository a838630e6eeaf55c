// Drives the simulated car by the arrow keys that are held down.

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from './session';

/** Elements that use the arrow keys themselves. */
const ARROW_KEY_CONSUMERS =
  'select, textarea, input:not([type=checkbox], [type=file]), [role=slider]';

export function useArrowControls() {
  const { playback, appWindow } = useSession();
  // A ref as well as state, because two key events can precede one render.
  const pressedKeysRef = useRef(new Set<string>());
  const [pressedKeys, setPressedKeys] = useState<string[]>([]);

  function setKeyPressed(key: string, isPressed: boolean): void {
    const keys = pressedKeysRef.current;
    if (keys.has(key) === isPressed) return;
    if (isPressed) keys.add(key);
    else keys.delete(key);
    setPressedKeys([...keys]);
    playback.stopRecording();
    playback.car.setControls({
      throttle: Number(keys.has('ArrowUp')),
      brake: Number(keys.has('ArrowDown')),
      steer: Number(keys.has('ArrowLeft')) - Number(keys.has('ArrowRight')),
    });
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    if (!event.key.startsWith('Arrow') || hasModifier) return;
    if ((event.target as Element).matches(ARROW_KEY_CONSUMERS)) return;
    event.preventDefault();
    setKeyPressed(event.key, true);
  });
  const handleKeyUp = useEffectEvent((event: KeyboardEvent) =>
    setKeyPressed(event.key, false)
  );
  // No keyup arrives for a key that is released in another window.
  const releaseKeys = useEffectEvent(() =>
    pressedKeysRef.current.forEach(key => setKeyPressed(key, false))
  );

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    for (const target of [window, appWindow]) {
      target.addEventListener('keydown', handleKeyDown, options);
      target.addEventListener('keyup', handleKeyUp, options);
      target.addEventListener('blur', releaseKeys, options);
    }
    return () => controller.abort();
  }, [appWindow]);

  return { pressedKeys, setKeyPressed };
}
