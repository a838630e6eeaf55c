// The app in an iframe, drawn as a phone that can be rotated, resized and reset.

import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { APP_STORAGE_NAME, clearStorage } from '../device/browserStorage';
import type { LaunchedApp } from '../launchApp';
import { SelectField, ToggleField } from './controls';

interface Props {
  onLaunch: (app: LaunchedApp, appWindow: Window) => void;
}

const SCREEN_SIZES = {
  small: [320, 568],
  regular: [390, 844],
  tablet: [744, 1133],
} as const;
const SCREEN_LABELS = { small: 'Small', regular: 'Regular', tablet: 'Tablet' };
const BEZEL_WIDTH = 12;

/** The largest scale, up to 1, at which a box fits in the returned element. */
function useScaleToFit(width: number, height: number) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [bounds, setBounds] = useState({ width, height });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry) setBounds(entry.contentRect);
    });
    if (containerRef.current) observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, []);
  const scale = Math.min(1, bounds.width / width, bounds.height / height);
  return [containerRef, scale] as const;
}

export function PhoneFrame({ onLaunch }: Props) {
  const [screenId, setScreenId] =
    useState<keyof typeof SCREEN_SIZES>('regular');
  const [isLandscape, setIsLandscape] = useState(false);
  const [isDark, setIsDark] = useState(
    () => matchMedia('(prefers-color-scheme: dark)').matches
  );
  const [isRunning, setIsRunning] = useState(true);

  const [shortSide, longSide] = SCREEN_SIZES[screenId];
  const width = isLandscape ? longSide : shortSide;
  const height = isLandscape ? shortSide : longSide;
  const [containerRef, scale] = useScaleToFit(
    width + 2 * BEZEL_WIDTH,
    height + 2 * BEZEL_WIDTH
  );

  function listenForLaunch(iframe: HTMLIFrameElement) {
    const handleLaunch = () => {
      const appWindow = iframe.contentWindow;
      if (appWindow?.nodkin) onLaunch(appWindow.nodkin, appWindow);
    };
    iframe.addEventListener('applaunch', handleLaunch);
    return () => iframe.removeEventListener('applaunch', handleLaunch);
  }

  async function relaunchApp({ keepData }: { keepData: boolean }) {
    // The app must be gone first, or it could store something again.
    flushSync(() => setIsRunning(false));
    if (!keepData) await clearStorage(APP_STORAGE_NAME);
    setIsRunning(true);
  }

  function confirmReset() {
    if (confirm('Erase the app’s settings, computers and history?')) {
      void relaunchApp({ keepData: false });
    }
  }

  return (
    <main>
      <div className="phone-container" ref={containerRef}>
        <div
          className="phone"
          style={{
            width,
            height,
            borderWidth: BEZEL_WIDTH,
            transform: `translate(-50%, -50%) scale(${scale})`,
          }}
        >
          {isRunning && (
            <iframe
              ref={listenForLaunch}
              title="Nodkin"
              src="?scene=app"
              allow="autoplay"
              style={{ colorScheme: isDark ? 'dark' : 'light' }}
            />
          )}
        </div>
      </div>
      <div className="phone-toolbar">
        <button onClick={() => setIsLandscape(!isLandscape)}>
          <RotateCw size={15} /> Rotate
        </button>
        <SelectField
          label="Screen"
          options={SCREEN_LABELS}
          value={screenId}
          onChange={setScreenId}
        />
        <ToggleField label="Dark" isOn={isDark} onChange={setIsDark} />
        <button onClick={() => void relaunchApp({ keepData: true })}>
          <Power size={15} /> Relaunch
        </button>
        <button onClick={confirmReset}>
          <Trash size={15} /> Reset
        </button>
      </div>
    </main>
  );
}
