// Every expression and clip on all buddies.

import type { Root } from 'react-dom/client';

import { Gallery } from '../../gallery/Gallery';
import { createBrowserAudio } from '../device/browserAudio';

export function mountScene(root: Root): void {
  root.render(<Gallery audio={createBrowserAudio()} />);
}
