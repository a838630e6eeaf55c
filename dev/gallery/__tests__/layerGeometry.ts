// Measures where a layer's pixels are, by rendering its SVG.

import { getPivot } from '@nodkin/mobile/src/animation/layer';
import {
  compileMotion,
  evaluateMotion,
} from '@nodkin/mobile/src/animation/layerMotion';
import sharp from 'sharp';

const RENDER_MARGIN = 20;
const MIN_VISIBLE_ALPHA = 64;

export function flattenLayers(layers) {
  return layers.flatMap(layer => [
    layer,
    ...flattenLayers(layer.children ?? []),
  ]);
}

/** The first and last visible pixel of each row, also outside `bounds`. */
export async function measureOutline({ svg, bounds }) {
  if (svg === undefined) return [];
  const left = bounds[0] - RENDER_MARGIN;
  const top = bounds[1] - RENDER_MARGIN;
  const width = bounds[2] + 2 * RENDER_MARGIN;
  const height = bounds[3] + 2 * RENDER_MARGIN;
  const document = `<svg width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}">${svg}</svg>`;
  const alpha = await sharp(Buffer.from(document))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const isVisible = value => value >= MIN_VISIBLE_ALPHA;
  const points = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const row = alpha.subarray(rowIndex * width, (rowIndex + 1) * width);
    const firstColumn = row.findIndex(isVisible);
    if (firstColumn < 0) continue;
    const y = top + rowIndex + 0.5;
    points.push(
      [left + firstColumn + 0.5, y],
      [left + row.findLastIndex(isVisible) + 0.5, y]
    );
  }
  return points;
}

export async function measureLayerTree(layer) {
  const outline = await measureOutline(layer);
  return {
    pivot: getPivot(layer),
    motion: compileMotion(layer),
    points: outline.filter(
      (_, index) => index % 16 < 2 || index >= outline.length - 2
    ),
    children: await Promise.all((layer.children ?? []).map(measureLayerTree)),
  };
}

/** The outline points of a measured tree, in stage coordinates. */
export function getStagePoints({ pivot, motion, points, children }, signals) {
  const transform = evaluateMotion(motion, signals);
  if (transform === null) return [];
  const cosine = Math.cos((transform.rotation * Math.PI) / 180);
  const sine = Math.sin((transform.rotation * Math.PI) / 180);
  const childPoints = children.flatMap(child => getStagePoints(child, signals));
  return [...points, ...childPoints].map(([pointX, pointY]) => {
    const x = (pointX - pivot[0]) * transform.scaleX;
    const y = (pointY - pivot[1]) * transform.scaleY;
    return [
      pivot[0] + transform.x + x * cosine - y * sine,
      pivot[1] + transform.y + x * sine + y * cosine,
    ];
  });
}

/** How far the farthest point lies outside `[x, y, width, height]`, or 0. */
export function getOverflow(points, [x, y, width, height]) {
  return points.reduce(
    (overflow, [pointX, pointY]) =>
      Math.max(
        overflow,
        x - pointX,
        pointX - x - width,
        y - pointY,
        pointY - y - height
      ),
    0
  );
}
