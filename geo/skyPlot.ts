import type {SatelliteStatus} from '../models/position';
import {toRadians} from './angles';

/** From the zenith, with north up: x to the right and y downward. */
interface PlotPoint {
  x: number;
  y: number;
}

export interface SkyMarker extends PlotPoint {
  satellite: SatelliteStatus;
  /** Where the satellite is. Its marker stands aside when others crowd it. */
  place: PlotPoint;
}

const MAX_ROUNDS = 40;
/** Pushing a little too far settles a crowd in far fewer rounds. */
const OVERSHOOT = 1.06;

/** Whether the two overlapped. */
function pushApart(one: PlotPoint, other: PlotPoint, diameter: number) {
  // Two at the very same place part sideways.
  const dx = other.x - one.x || 0.01;
  const dy = other.y - one.y;
  const squared = dx * dx + dy * dy;
  if (squared >= diameter * diameter) {
    return false;
  }
  const push = ((OVERSHOOT * diameter) / Math.sqrt(squared) - 1) / 2;
  one.x -= dx * push;
  one.y -= dy * push;
  other.x += dx * push;
  other.y += dy * push;
  return true;
}

function keepWithin(marker: PlotPoint, radius: number) {
  const excess = Math.hypot(marker.x, marker.y) / radius;
  if (excess > 1) {
    marker.x /= excess;
    marker.y /= excess;
  }
}

/** Markers that do not cover one another, for the satellites whose place is known. */
export function layOutSky(
  satellites: SatelliteStatus[],
  horizonRadius: number,
  markerDiameter: number,
): SkyMarker[] {
  const markers = satellites.flatMap(satellite => {
    const {elevationDeg, azimuthDeg} = satellite;
    if (elevationDeg === null || azimuthDeg === null) {
      return [];
    }
    const radius = horizonRadius * (1 - Math.max(0, elevationDeg) / 90);
    const place = {
      x: radius * Math.sin(toRadians(azimuthDeg)),
      y: -radius * Math.cos(toRadians(azimuthDeg)),
    };
    return {satellite, place, ...place};
  });

  let crowded = true;
  for (let round = 0; crowded && round < MAX_ROUNDS; round++) {
    crowded = false;
    for (let one = 0; one < markers.length; one++) {
      for (let other = one + 1; other < markers.length; other++) {
        crowded =
          pushApart(markers[one]!, markers[other]!, markerDiameter) || crowded;
      }
      keepWithin(markers[one]!, horizonRadius);
    }
  }
  return markers;
}
