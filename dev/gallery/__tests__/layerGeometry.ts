// Measures where a layer's pixels are, by rendering its SVG.

import { getPivot } from '@nodkin/mobile/src/animation/layer';
import {
  compileMotion,
  evaluateMotion,
} from '@nodkin/mobile/src/animation/layerMotion';
import { STAGE } from '@nodkin/mobile/src/animation/stage';
import { RADIANS_PER_DEGREE } from '@nodkin/mobile/src/config/units';
import sharp from 'sharp';

const STAGE_BOUNDS = [STAGE.x, STAGE.y, STAGE.size, STAGE.size];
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
      { x: left + firstColumn + 0.5, y },
      { x: left + row.findLastIndex(isVisible) + 0.5, y }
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

/** How far the farthest point lies outside the bounds, or 0. */
export function getOverflow(points, [left, top, width, height]) {
  let overflow = 0;
  for (const { x, y } of points) {
    overflow = Math.max(
      overflow,
      left - x,
      x - left - width,
      top - y,
      y - top - height
    );
  }
  return overflow;
}

function createPointTransform([pivotX, pivotY], transform) {
  const cosine = Math.cos(transform.rotation * RADIANS_PER_DEGREE);
  const sine = Math.sin(transform.rotation * RADIANS_PER_DEGREE);
  return point => {
    const x = (point.x - pivotX) * transform.scaleX;
    const y = (point.y - pivotY) * transform.scaleY;
    return {
      x: pivotX + transform.x + x * cosine - y * sine,
      y: pivotY + transform.y + x * sine + y * cosine,
    };
  };
}

/** The outline points of a measured tree, in its parent's coordinates. */
function getVisiblePoints({ pivot, motion, points, children }, signals) {
  const transform = evaluateMotion(motion, signals);
  if (transform === null) return [];
  return points
    .concat(...children.map(child => getVisiblePoints(child, signals)))
    .map(createPointTransform(pivot, transform));
}

/** How far a measured tree leaves the stage in any of `frames`, or 0. */
export function getStageOverflow(tree, frames) {
  return Math.max(
    ...frames.map(signals =>
      getOverflow(getVisiblePoints(tree, signals), STAGE_BOUNDS)
    )
  );
}
