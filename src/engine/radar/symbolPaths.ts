import { normalizeDegrees } from '../geo/angle';
import { convertToPathUnits, formatRelativeCircle } from './pathData';
import { getSymbolShape, type SymbolName, type Vertex } from './symbolShapes';
import { rotatePoint } from './viewport';

type SymbolSize = 'regular' | 'small';

const SCALE_BY_SIZE: Record<SymbolSize, number> = { regular: 1, small: 0.55 };

/** The rounding moves the tip of a symbol by a quarter of a point at most. */
const ANGLE_STEP_DEG = 3;
const ANGLE_COUNT = 360 / ANGLE_STEP_DEG;

const pathCache: Record<SymbolSize, Partial<Record<SymbolName, string[]>>> = {
  regular: {},
  small: {},
};

/** Returns path data relative to the current point, which makes it valid at any position. */
export function getSymbolPath(name: SymbolName, angleDeg: number, size: SymbolSize): string {
  const paths = (pathCache[size][name] ??= buildRotatedPaths(name, SCALE_BY_SIZE[size]));
  return paths[Math.round(normalizeDegrees(angleDeg) / ANGLE_STEP_DEG) % ANGLE_COUNT] ?? '';
}

function buildRotatedPaths(name: SymbolName, scale: number): string[] {
  return Array.from({ length: ANGLE_COUNT }, (_, index) =>
    buildSymbolPath(name, index * ANGLE_STEP_DEG, scale),
  );
}

function buildSymbolPath(name: SymbolName, angleDeg: number, scale: number): string {
  const { polygons = [], polylines = [], circleRadiiPt = [] } = getSymbolShape(name);
  const transformVertex = ([x, y]: Vertex): Vertex => {
    const point = rotatePoint({ x: x * scale, y: y * scale }, angleDeg);
    return [convertToPathUnits(point.x), convertToPathUnits(point.y)];
  };
  return [
    ...polygons.map((vertices) => formatRelativeOutline(vertices.map(transformVertex), true)),
    ...polylines.map((vertices) => formatRelativeOutline(vertices.map(transformVertex), false)),
    ...circleRadiiPt.map((radiusPt) => formatRelativeCircle(radiusPt * scale)),
  ].join('');
}

/** Draws `vertices`, given in path units, and moves the current point back to the centre. */
function formatRelativeOutline(vertices: readonly Vertex[], isClosed: boolean): string {
  const commands = vertices.map(([x, y], index) => {
    const [previousX, previousY] = vertices[index - 1] ?? [0, 0];
    return `${index === 0 ? 'm' : 'l'}${x - previousX} ${y - previousY}`;
  });
  const [endX, endY] = vertices[isClosed ? 0 : vertices.length - 1] ?? [0, 0];
  return `${commands.join('')}${isClosed ? 'z' : ''}m${-endX} ${-endY}`;
}
