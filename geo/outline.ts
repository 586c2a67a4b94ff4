import type {LatLon} from '../models/position';
import {distanceM, EARTH_RADIUS_M, toVector, type Vector} from './sphere';

/** Nearer than this is the same place: well above rounding, well below any survey. */
const TOUCHING_M = 1e-4;

interface Edge {
  from: Vector;
  to: Vector;
  /** The unit normal of its great circle. */
  left: Vector;
}

const minus = (a: Vector, b: Vector): Vector => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2],
];

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

function toEdge(from: Vector, to: Vector): Edge {
  const [x, y, z] = from;
  // Crossing the two ends themselves would lose a short edge in rounding.
  const [dx, dy, dz] = minus(to, from);
  const normal = [y * dz - z * dy, z * dx - x * dz, x * dy - y * dx];
  const length = Math.hypot(...normal);
  return {from, to, left: normal.map(part => part / length) as Vector};
}

/** 1 to the left of the edge's great circle, −1 to its right, 0 on it. */
function side({left}: Edge, point: Vector): number {
  const offsetM = dot(left, point);
  return Math.abs(offsetM) < TOUCHING_M ? 0 : Math.sign(offsetM);
}

const holds = (edge: Edge, point: Vector) =>
  side(edge, point) === 0 &&
  dot(minus(edge.from, point), minus(edge.to, point)) <= 0;

function meet(a: Edge, b: Edge): boolean {
  // Nearly every edge lies wholly to one side of another.
  if (side(a, b.from) * side(a, b.to) > 0) {
    return false;
  }
  // Only these signs together rule out a crossing on the far side of the earth.
  const turns =
    side(a, b.to) - side(a, b.from) + side(b, a.from) - side(b, a.to);
  return (
    Math.abs(turns) === 4 ||
    holds(a, b.from) ||
    holds(a, b.to) ||
    holds(b, a.from) ||
    holds(b, a.to)
  );
}

/** Drops a point given twice running, and a last one that returns to the first. */
export const distinctCorners = (vertices: LatLon[]) =>
  vertices.filter(
    (vertex, index) =>
      distanceM(vertex, vertices[(index + 1) % vertices.length]!) > TOUCHING_M,
  );

/** Touching counts, since an outline can pass through one of its own corners. */
export function crossesItself(corners: LatLon[]): boolean {
  const points = corners.map(corner => toVector(corner, EARTH_RADIUS_M));
  const edges = points.map((point, index) =>
    toEdge(point, points[(index + 1) % points.length]!),
  );
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some(later => meet(edge, later)),
  );
}
