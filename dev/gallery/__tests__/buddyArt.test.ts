import { PATH_SCALE } from '@nodkin/mobile/src/animation/face/pathData';
import { buildEyePaths } from '@nodkin/mobile/src/animation/face/eyePaths';
import { buildMouthPaths } from '@nodkin/mobile/src/animation/face/mouthPaths';
import { BUDDIES } from '@nodkin/mobile/src/buddies';
import {
  createBodyLayers,
  createHandLayers,
  createPropsLayer,
  createWheelLayer,
} from '@nodkin/mobile/src/buddies/art/rigLayers';
import { resolvePose } from '@nodkin/mobile/src/buddies/compileClip';
import { EXPRESSIONS } from '@nodkin/mobile/src/buddies/expressions';

import { describe, expect, it } from 'vitest';

import { GROUP_NAMES, listEntries } from '../catalog';
import { recordFrames } from '../recordFrames';
import {
  flattenLayers,
  getOverflow,
  getStageOverflow,
  measureLayerTree,
  measureOutline,
} from './layerGeometry';

const PATH_BUILDERS = { eyes: buildEyePaths, mouth: buildMouthPaths };

function listAllEntries(buddy) {
  return GROUP_NAMES.flatMap(group => listEntries(buddy, group));
}

async function findCroppedLayers(layers) {
  const cropped = [];
  for (const layer of flattenLayers(layers).filter(({ svg }) => svg)) {
    const overflow = getOverflow(await measureOutline(layer), layer.bounds);
    if (overflow > 0) cropped.push(`${layer.bounds} by ${overflow}`);
  }
  return cropped;
}

it('crops no prop at its bounds', async () => {
  const props = Object.values(BUDDIES)
    .flatMap(listAllEntries)
    .flatMap(({ clip }) => clip.props ?? []);
  expect(await findCroppedLayers([...new Set(props)])).toEqual([]);
});

describe.each(Object.values(BUDDIES))('$name', buddy => {
  const layers = [
    ...createBodyLayers(buddy),
    ...createHandLayers(buddy),
    createWheelLayer(buddy),
    ...buddy.art.effects,
  ];

  it('has every state clip in the catalog', () => {
    const names = listAllEntries(buddy).map(entry => entry.name);
    expect(names).toEqual(expect.arrayContaining(Object.keys(buddy.clips)));
  });

  it('crops no picture at its bounds', async () => {
    expect(await findCroppedLayers(layers)).toEqual([]);
  });

  it.each(['eyes', 'mouth'])(
    'fits the %s of every expression in their Svg',
    async part => {
      const { bounds } = flattenLayers(layers).find(
        layer => layer.facePart === part
      );
      const paths = Object.keys(EXPRESSIONS)
        .map(face =>
          PATH_BUILDERS[part](buddy.art.faceSet, resolvePose(buddy, { face }))
        )
        .flatMap(Object.values)
        .map(path => `<path d="${path}"/>`);
      const svg = `<g transform="scale(${1 / PATH_SCALE})" stroke="#000" stroke-width="${5 * PATH_SCALE}" stroke-linejoin="round">${paths.join('')}</g>`;
      expect(await findCroppedLayers([{ svg, bounds }])).toEqual([]);
    }
  );

  it('keeps every clip, with its props and effects, on the stage', async () => {
    const rig = await measureLayerTree({ children: layers });
    const overflowing = [];
    for (const entry of listAllEntries(buddy)) {
      const props = await measureLayerTree(
        createPropsLayer(entry.clip.props ?? [])
      );
      const frames = recordFrames(buddy, entry).filter(
        (_, frameIndex) => frameIndex % 5 === 0
      );
      const overflow = Math.max(
        getStageOverflow(rig, frames),
        getStageOverflow(props, frames)
      );
      if (overflow > 0)
        overflowing.push(`${entry.name} by ${overflow.toFixed(1)}`);
    }
    expect(overflowing).toEqual([]);
  });
});
