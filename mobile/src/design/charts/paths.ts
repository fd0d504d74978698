import { roundTo } from '@cairnwell/core/numbers';

const MAX_CELL_ROW_COUNT = 4096;

export interface Coordinate {
  x: number;
  y: number;
}

/** Returns one path of circles, so that the node count does not grow with the data. */
export function createDotsPath(centers: readonly Coordinate[], radius: number): string {
  const arcs = `a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0`;
  return centers.map(({ x, y }) => `M${roundTo(x - radius, 1)},${roundTo(y, 1)}${arcs}`).join('');
}

/** Keeps one coordinate per square of `cellSize`, which preserves outliers. */
export function decimateCoordinates(
  coordinates: readonly Coordinate[],
  cellSize: number,
): Coordinate[] {
  const coordinatesByCell = new Map<number, Coordinate>();
  for (const coordinate of coordinates) {
    const cellKey =
      Math.round(coordinate.x / cellSize) * MAX_CELL_ROW_COUNT +
      Math.round(coordinate.y / cellSize);
    coordinatesByCell.set(cellKey, coordinate);
  }
  return [...coordinatesByCell.values()];
}
