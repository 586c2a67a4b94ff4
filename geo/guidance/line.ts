import type {LatLon} from '../../models/position';
import type {TrackPoint} from '../../models/track';
import {bearingDeg, destination, distanceM} from '../sphere';
import {createTrackMeasurer} from '../track/measure';
import {ASSUMED_ACCURACY_M, MOVING_ABOVE_MPS} from '../track/sample';

const SCATTER_ACCURACIES = 2.5;
const MAX_SCATTER_M = 30;
/** No receiver at rest wanders this far. */
const SURE_STEP_ACCURACIES = 6;

export interface Vertex extends LatLon {
  /** From the start of the line. */
  alongM: number;
}

/** A path to follow. It has at least one vertex. */
export type Line = readonly Vertex[];

/**
 * How far a point must lie from the last vertex to be more than noise. Unless
 * the track's own distance has grown, it is a rest, which would knot the line.
 */
function leastStepM(point: TrackPoint, grownM: number): number {
  const accuracyM = point.accuracyM ?? ASSUMED_ACCURACY_M;
  if (point.timeMs === null) {
    return 0;
  }
  if (Math.abs(grownM) < accuracyM) {
    return SURE_STEP_ACCURACIES * accuracyM;
  }
  return (point.speedMps ?? 0) > MOVING_ABOVE_MPS
    ? 0
    : Math.min(SCATTER_ACCURACIES * accuracyM, MAX_SCATTER_M);
}

/** Builds a line from a track's points. */
export function createLineBuilder() {
  const vertices: Vertex[] = [];
  const measurer = createTrackMeasurer();
  let measuredAtVertexM = 0;
  let latest: LatLon | undefined;

  const extendTo = ({lat, lon}: LatLon, minStepM: number) => {
    const last = vertices[vertices.length - 1];
    const stepM = last ? distanceM(last, {lat, lon}) : 0;
    const extended = !last || stepM > minStepM;
    if (extended) {
      vertices.push({lat, lon, alongM: (last?.alongM ?? 0) + stepM});
    }
    return extended;
  };

  return {
    add(point: TrackPoint) {
      measurer.add(point);
      const measuredM = measurer.soFar().distanceM;
      if (extendTo(point, leastStepM(point, measuredM - measuredAtVertexM))) {
        measuredAtVertexM = measuredM;
      }
      latest = point;
    },
    finish(reversed: boolean): Line | null {
      if (!latest) {
        return null;
      }
      extendTo(latest, 0);
      if (reversed) {
        const totalM = lengthM(vertices);
        vertices
          .reverse()
          .forEach(vertex => (vertex.alongM = totalM - vertex.alongM));
      }
      return vertices;
    },
  };
}

export const vertexAt = (line: Line, index: number) =>
  line[Math.min(index, line.length - 1)]!;

export const lengthM = (line: Line) => vertexAt(line, Infinity).alongM;

/** The index of the leg that holds a distance along the line. */
export function legAt(line: Line, alongM: number): number {
  let low = 0;
  let high = line.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (vertexAt(line, middle).alongM <= alongM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function pointAt(line: Line, alongM: number): LatLon {
  const leg = legAt(line, alongM);
  const from = vertexAt(line, leg);
  const to = vertexAt(line, leg + 1);
  return destination(
    from,
    bearingDeg(from, to),
    Math.min(alongM, to.alongM) - from.alongM,
  );
}
