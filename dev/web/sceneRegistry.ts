// Each file in scenes/ is a scene, served at `/?scene=<file name>`.

import type { Root } from 'react-dom/client';

interface SceneModule {
  mountScene: (root: Root) => Promise<void> | void;
}

const modules = import.meta.glob<SceneModule>('./scenes/*.{ts,tsx}');

export const SCENE_LOADERS = new Map(
  Object.entries(modules).map(([path, loadScene]) => [
    path.replace(/^.*\/|\.tsx?$/g, ''),
    loadScene,
  ])
);
