// The browser entry: mounts the scene named in the address.

import './page.css';

import { createRoot } from 'react-dom/client';

import { SCENE_LOADERS } from './sceneRegistry';

const container = document.getElementById('root');
if (container === null) throw new Error('index.html has no #root element');
const root = createRoot(container);

const sceneName =
  new URLSearchParams(location.search).get('scene') ?? 'workbench';
const loadScene = SCENE_LOADERS.get(sceneName);
if (loadScene) {
  void loadScene().then(({ mountScene }) => mountScene(root));
} else {
  const sceneNames = [...SCENE_LOADERS.keys()].join(', ');
  root.render(
    <p>
      Unknown scene “{sceneName}”. The scenes are {sceneNames}.
    </p>
  );
}
