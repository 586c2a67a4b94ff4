import type {LatLon} from '../../models/position';
import type {TrackPoint} from '../../models/track';
import {toRadians} from '../angles';
import {bearingDeg, destination, distanceM, EARTH_RADIUS_M} from '../sphere';
import {createTrackMeasurer} from '../track/measure';
import {ASSUMED_ACCURACY_M, MOVING_ABOVE_MPS} from '../track/sample';

const SCATTER_ACCURACIES = 2.5;
const MAX_SCATTER_M = 30;
/** No receiver at rest wanders this far. */
const SURE_STEP_ACCURACIES = 6;

interface Vertex extends LatLon {
  /** From the start of the line. */
  alongM: number;
}

/** A path to follow. It has at least one vertex. */
export type Line = readonly Vertex[];

/** A place where the line comes closest to a position before it turns away again. */
export interface Pass {
  alongM: number;
  offM: number;
}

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

const vertexAt = (line: Line, index: number) =>
  line[Math.min(index, line.length - 1)] as Vertex;

export const lengthM = (line: Line) => vertexAt(line, Infinity).alongM;

/** The index of the leg that holds a distance along the line. */
function legAt(line: Line, alongM: number): number {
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

function closestOnLeg(from: Vertex, to: Vertex, position: LatLon): Pass {
  const legBearingDeg = bearingDeg(from, to);
  const arc = distanceM(from, position) / EARTH_RADIUS_M;
  const offCourse = toRadians(bearingDeg(from, position) - legBearingDeg);
  const abeamM =
    EARTH_RADIUS_M *
    Math.atan2(Math.sin(arc) * Math.cos(offCourse), Math.cos(arc));
  const alongM = Math.min(from.alongM + Math.max(0, abeamM), to.alongM);
  return {
    alongM,
    offM: distanceM(
      position,
      destination(from, legBearingDeg, alongM - from.alongM),
    ),
  };
}

interface Search {
  /** Asked again at each leg, so that a caller can narrow the search as it goes. */
  withinM(): number;
  fromM?: number;
  toM?: number;
}

function visitPasses(
  line: Line,
  position: LatLon,
  {withinM, fromM = 0, toM = Infinity}: Search,
  visit: (pass: Pass) => void,
) {
  const lastLeg = legAt(line, toM);
  let closing = true;
  for (let leg = legAt(line, fromM); leg <= lastLeg;) {
    const from = vertexAt(line, leg);
    const to = vertexAt(line, leg + 1);
    // The line needs at least this much of its length to come within range.
    const inRangeFromM = from.alongM + distanceM(from, position) - withinM();
    if (inRangeFromM > to.alongM) {
      leg = Math.max(leg + 1, legAt(line, inRangeFromM));
      closing = true;
      continue;
    }
    const pass = closestOnLeg(from, to, position);
    const stillClosing = pass.alongM === to.alongM && leg < lastLeg;
    if (
      !stillClosing &&
      (closing || pass.alongM > from.alongM) &&
      pass.offM <= withinM()
    ) {
      visit(pass);
    }
    closing = stillClosing;
    leg++;
  }
}

/** In the order of the line. */
export function passesWithin(
  line: Line,
  position: LatLon,
  withinM: number,
  stretch?: {fromM: number; toM: number},
): Pass[] {
  const passes: Pass[] = [];
  visitPasses(line, position, {...stretch, withinM: () => withinM}, pass =>
    passes.push(pass),
  );
  return passes;
}

export function nearestPass(line: Line, position: LatLon): Pass {
  // A coarse look first gives the exact search a tight range to skip by.
  const stride = Math.ceil(line.length / 200);
  let nearest: Pass = {alongM: 0, offM: Infinity};
  const keepIfNearer = (pass: Pass) => {
    nearest = pass.offM < nearest.offM ? pass : nearest;
  };
  for (let index = 0; index < line.length; index += stride) {
    const vertex = vertexAt(line, index);
    keepIfNearer({alongM: vertex.alongM, offM: distanceM(vertex, position)});
  }
  visitPasses(line, position, {withinM: () => nearest.offM}, keepIfNearer);
  return nearest;
}
