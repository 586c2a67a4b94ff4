import {gaussian, seededRandom, wanderingError} from '../../dev/world/noise';
import {toDegrees, toRadians, wrap360} from '../../geo/angles';
import {movedBy} from '../../geo/offsets';
import {destination} from '../../geo/sphere';

export const TRIP_START_MS = Date.parse('2026-06-01T08:00:00Z');

/** One second's move each, as [speed, course, climb]. */
export const straight = (lengthM, speedMps, courseDeg = 60, climbM = 0) => {
  const seconds = Math.round(lengthM / speedMps);
  return Array(seconds).fill([lengthM / seconds, courseDeg, climbM / seconds]);
};

export const rest = seconds => Array(seconds).fill([0, 0, 0]);

/** Legs of one length, with the course of each given by its number. */
export const legs = (count, legM, speedMps, courseOf) =>
  Array.from({length: count}, (_, leg) =>
    straight(legM, speedMps, courseOf(leg)),
  ).flat();

/** A phone under open sky: an error that wanders, a scatter on top, and Doppler noise. */
export const PHONE = {
  wanderM: 3,
  wanderS: 60,
  scatterM: 0.7,
  velocityNoiseMps: 0.15,
  hAccM: 4.7,
  reportsSpeed: true,
};

export const RTK = {
  ...PHONE,
  wanderM: 0.01,
  scatterM: 0.005,
  velocityNoiseMps: 0.02,
  hAccM: 0.02,
};

/** The 1 Hz fixes of a trip, the first of them at rest. */
export function simulateFixes(
  moves,
  {seed = 1, start = {lat: 47.42, lon: 10.98}, ...overrides} = {},
) {
  const receiver = {...PHONE, ...overrides};
  const random = seededRandom(seed * 7919 + 104729);
  const wanders = [0, 0, 0].map(() => wanderingError(random, receiver.wanderS));
  let truth = start;
  let altitudeM = 400;

  return [[0, 0, 0], ...moves].map(([speedMps, courseDeg, climbM], second) => {
    truth = destination(truth, courseDeg, speedMps);
    altitudeM += climbM;
    const wander = wanders.map(step => receiver.wanderM * step(1));
    const error = wander.map(
      slow => slow + receiver.scatterM * gaussian(random),
    );
    const [east, north] = [Math.sin, Math.cos].map(
      part =>
        speedMps * part(toRadians(courseDeg)) +
        receiver.velocityNoiseMps * gaussian(random),
    );
    return {
      ...movedBy(truth, error[0], error[1]),
      altitudeM: altitudeM + 1.5 * error[2],
      hAccM: receiver.hAccM,
      vAccM: 1.5 * receiver.hAccM,
      speedMps: receiver.reportsSpeed ? Math.hypot(east, north) : null,
      courseDeg: receiver.reportsSpeed
        ? wrap360(toDegrees(Math.atan2(east, north)))
        : null,
      time: new Date(
        TRIP_START_MS + second * 1000 + Math.round(20 * gaussian(random)),
      ).toISOString(),
      fixType: 'gps',
    };
  });
}
