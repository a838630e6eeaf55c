// Links to the gallery and to every other scene.

import { SCENE_LOADERS } from '../sceneRegistry';

const SCENE_NAMES = [...SCENE_LOADERS.keys()].filter(
  name => name !== 'workbench'
);

export function SceneLinks() {
  return (
    <nav className="button-row">
      <a className="button" href="?scene=gallery" target="_blank">
        Gallery
      </a>
      <button popoverTarget="scene-menu">Scenes</button>
      <div id="scene-menu" popover="auto">
        <p className="hint">Each opens the app alone, in a new tab.</p>
        {SCENE_NAMES.map(name => (
          <a key={name} href={`?scene=${name}`} target="_blank">
            {name}
          </a>
        ))}
      </div>
    </nav>
  );
}
