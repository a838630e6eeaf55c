// The browser entry: mounts the scene named in the address.

import './page.css';

import { createRoot, type Root } from 'react-dom/client';

import { SCENE_LOADERS } from './sceneRegistry';

async function mountRequestedScene(root: Root): Promise<void> {
  const sceneName =
    new URLSearchParams(location.search).get('scene') ?? 'workbench';
  const loadScene = SCENE_LOADERS.get(sceneName);
  if (loadScene === undefined) {
    const sceneNames = [...SCENE_LOADERS.keys()].join(', ');
    throw new Error(`Unknown scene "${sceneName}": expected ${sceneNames}`);
  }
  const { mountScene } = await loadScene();
  await mountScene(root);
}

const container = document.getElementById('root');
if (container === null) throw new Error('index.html has no #root element');
const root = createRoot(container);

mountRequestedScene(root).catch((error: unknown) => {
  console.error(error);
  root.render(
    <p role="alert" className="scene-error">
      {String(error)}
    </p>
  );
});
