import type {LatLon} from '../../models/position';
import {toRadians} from '../angles';
import {bearingDeg, destination, distanceM, EARTH_RADIUS_M} from '../sphere';
import {legAt, vertexAt, type Line, type Vertex} from './line';

/** A place where the line comes closest to a position before it turns away again. */
export interface Pass {
  alongM: number;
  offM: number;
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
