import fc from 'fast-check';
import {createNearestFirst} from '../../../geo/nearestFirst';
import {destination, distanceM} from '../../../geo/sphere';

const leg = maxM =>
  fc.tuple(
    fc.nat(359),
    fc.nat(maxM * 100).map(cm => cm / 100),
  );

test('every rank is right after any moves, small or large', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        {lat: 47, lon: 11},
        {lat: 0, lon: 180},
        {lat: 89.99, lon: 0},
      ),
      fc.array(leg(5000), {maxLength: 300, size: 'max'}),
      fc.array(fc.oneof(leg(30), leg(30), leg(20_000_000))),
      (start, offsets, moves) => {
        const places = offsets.map(offset => destination(start, ...offset));
        const rankFrom = createNearestFirst(places);
        let here = start;
        for (const move of moves) {
          here = destination(here, ...move);
          const at = rankFrom(here);
          const sorted = [...places].sort(
            (a, b) => distanceM(here, a) - distanceM(here, b),
          );
          expect(sorted.findIndex((place, rank) => place !== at(rank))).toBe(
            -1,
          );
        }
      },
    ),
  );
});

test('a step looks at few of 10,000 places', () => {
  const start = {lat: 47, lon: 11};
  let looks = 0;
  const places = Array.from({length: 10_000}, (_, index) => {
    const {lat, lon} = destination(
      start,
      index * 137.5,
      200 * Math.sqrt(index),
    );
    return {
      lat,
      get lon() {
        looks++;
        return lon;
      },
    };
  });
  const rankFrom = createNearestFirst(places);
  for (let second = 0; second < 3600; second++) {
    rankFrom(destination(start, 90, second * 1.4))(0);
  }
  expect(looks / 3600).toBeLessThan(100);
});
