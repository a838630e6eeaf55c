// Builds SVG path data from points.

/** Path units in one stage unit. Integers format much faster than fractions. */
export const PATH_SCALE = 10;
export const EMPTY_PATH = 'M0 0';

export interface Vertex {
  x: number;
  y: number;
}

export function formatVertex(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * PATH_SCALE)} ${Math.round(y * PATH_SCALE)} `;
}

/** A closed curve through the midpoints of a polygon's edges. */
export function buildClosedCurve(
  vertexCount: number,
  getVertex: (angle: number) => Vertex
): string {
  'worklet';
  const angleStep = (2 * Math.PI) / vertexCount;
  let vertex = getVertex(0);
  let path = '';
  for (let index = 0; index <= vertexCount; index += 1) {
    const next = getVertex((index + 1) * angleStep);
    path += index === 0 ? 'M' : `Q${formatVertex(vertex.x, vertex.y)}`;
    path += formatVertex((vertex.x + next.x) / 2, (vertex.y + next.y) / 2);
    vertex = next;
  }
  return `${path}Z`;
}
