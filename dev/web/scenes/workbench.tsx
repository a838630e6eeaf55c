// The workbench: the app in a phone frame, with controls for its surroundings.

import type { Root } from 'react-dom/client';

import { Workbench } from '../workbench/Workbench';

export function mountScene(root: Root): void {
  document.title = 'Nodkin workbench';
  root.render(<Workbench />);
}
