/** `[x, y]` in points from the symbol's centre, with the bow upwards. */
export type Vertex = readonly [number, number];

interface SymbolShape {
  isFilled?: boolean;
  polygons?: readonly (readonly Vertex[])[];
  polylines?: readonly (readonly Vertex[])[];
  circleRadiiPt?: readonly number[];
}

const DOT_RADIUS_PT = 0.8;

/** Completes an outline from its starboard half. */
function mirrorOutline(...starboardHalf: Vertex[]): Vertex[] {
  const portHalf = starboardHalf.filter(([x]) => x !== 0).map(([x, y]): Vertex => [-x, y]);
  return [...starboardHalf, ...portHalf.reverse()];
}

function createPolyline(...vertices: Vertex[]): Vertex[] {
  return vertices;
}

/** Repeats a polyline at each quarter turn. */
function repeatAroundCenter(...vertices: Vertex[]): Vertex[][] {
  return [
    vertices,
    vertices.map(([x, y]) => [-y, x]),
    vertices.map(([x, y]) => [-x, -y]),
    vertices.map(([x, y]) => [y, -x]),
  ];
}

const TRIANGLE = mirrorOutline([0, -10], [6, 7]);
const ARROWHEAD = mirrorOutline([0, -9.5], [6, 7], [0, 3.5]);
const CROSS_BAR = createPolyline([-9, 0], [9, 0]);

const SYMBOL_SHAPES = {
  ownShip: {
    isFilled: true,
    polygons: [mirrorOutline([0, -10], [1.8, -7.8], [3.1, -5], [3.9, -1.8], [4.2, 2], [4, 8])],
  },
  ownShipWithoutDirection: { isFilled: true, circleRadiiPt: [4.5] },
  classA: { isFilled: true, polygons: [TRIANGLE] },
  classB: { polygons: [ARROWHEAD] },
  staleClassA: { polygons: [TRIANGLE], polylines: [CROSS_BAR] },
  staleClassB: { polygons: [ARROWHEAD], polylines: [CROSS_BAR] },
  sar: {
    isFilled: true,
    polygons: [
      mirrorOutline(
        [0, -9],
        [0.9, -7],
        [0.9, -2.5],
        [8.5, 1.8],
        [8.5, 2.6],
        [0.9, 0.6],
        [0.7, 5.8],
        [3.4, 8.2],
        [0, 7.4],
      ),
    ],
  },
  aton: { polygons: [mirrorOutline([0, -8], [8, 0], [0, 8])], circleRadiiPt: [DOT_RADIUS_PT] },
  virtualAton: {
    polylines: [...repeatAroundCenter([2, -7], [7, -2]), ...repeatAroundCenter([0, 0], [0, -2.6])],
  },
  base: { polygons: [mirrorOutline([6, -6], [6, 6])], circleRadiiPt: [DOT_RADIUS_PT] },
  distressBeacon: { polylines: repeatAroundCenter([0, 0], [6, -6]), circleRadiiPt: [8.5] },
  headingLine: { polylines: [createPolyline([0, -10], [0, -26])] },
  selection: { polylines: repeatAroundCenter([9, -17], [17, -17], [17, -9]) },
  pointer: { isFilled: true, polygons: [mirrorOutline([0, -5], [7, 4], [0, 0.5])] },
} satisfies Record<string, SymbolShape>;

export type SymbolName = keyof typeof SYMBOL_SHAPES;

export function getSymbolShape(name: SymbolName): SymbolShape {
  return SYMBOL_SHAPES[name];
}
