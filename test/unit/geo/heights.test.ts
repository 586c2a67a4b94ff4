import {geoidHeightM, loadGeoid, withEgm96Altitude} from '../../../geo/heights';
import cases from '../../fixtures/geoid.json';

async function geoidAt(lat, lon) {
  await loadGeoid({lat, lon});
  return geoidHeightM({lat, lon});
}

test('only the band in use is loaded', async () => {
  expect(await geoidAt(48.25, 16.4)).toBeCloseTo(45, 0);
  expect(geoidHeightM({lat: -33.9, lon: 18.4})).toBeNull();
});

test('the geoid matches PROJ within 0.01 m', async () => {
  for (const {lat, lon, geoidM} of cases) {
    expect(Math.abs((await geoidAt(lat, lon)) - geoidM)).toBeLessThan(0.01);
  }
});

test.each([
  ['a band edge', 45, 10, 44.999999, 10],
  ['Greenwich', 51, 0, 51, -1e-15],
  ['the antimeridian', -17, 180, -17, -179.999999],
  ['the north pole', 90, 0, 89.999999, 120],
  ['the south pole', -90, 0, -89.999999, 120],
])('the geoid has no step at %s', async (_, lat, lon, nextLat, nextLon) => {
  expect(await geoidAt(lat, lon)).toBeCloseTo(
    await geoidAt(nextLat, nextLon),
    3,
  );
});

test("a receiver's own sea level stands only without an ellipsoidal height", async () => {
  const [{lat, lon, geoidM}] = cases;
  await loadGeoid({lat, lon});
  const altitudeWith = ellipsoidalHeightM =>
    withEgm96Altitude({lat, lon, altitudeM: 70, ellipsoidalHeightM}).altitudeM;

  expect(altitudeWith(100)).toBeCloseTo(100 - geoidM, 1);
  expect(altitudeWith(null)).toBe(70);
});
