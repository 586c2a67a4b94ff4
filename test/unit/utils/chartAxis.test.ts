import fc from 'fast-check';
import {chartAxis} from '../../../utils/chartAxis';

test('ticks are round', () => {
  expect(chartAxis(1614, 2057)).toEqual({bottom: 1600, step: 200, sections: 3});
  expect(chartAxis(-428, -398)).toEqual({bottom: -430, step: 10, sections: 4});
});

test('a few ticks always take in the range', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -2000, max: 40_000}),
      fc.integer({min: 1, max: 40_000}),
      (lowest, range) => {
        const {bottom, step, sections} = chartAxis(lowest, lowest + range);
        expect(bottom).toBeLessThanOrEqual(lowest);
        expect(bottom + step * sections).toBeGreaterThanOrEqual(lowest + range);
        expect(sections).toBeLessThanOrEqual(5);
      },
    ),
  );
});
