import type en from '../assets/locales/en.json';
import type {UnitSystem} from '../models/settings';
import {roundTo} from './numbers';

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const NAUTICAL_MILE_M = 1852;
const HOUR_S = 3600;

export interface Unit {
  name: keyof typeof en.units;
  /** In the base unit of its kind: m, m², m/s, s or bytes. */
  size: number;
}

/** A unit and its decimals, used while the rounded figure is under `below`. */
export interface Step extends Unit {
  decimals: number;
  below: number;
}

export type Ladder = readonly [Step, ...Step[]];

const step = (unit: Unit, decimals: number, below = Infinity): Step => ({
  ...unit,
  decimals,
  below,
});

const METRES: Unit = {name: 'm', size: 1};

/** For heights, accuracies and whatever else is typed or read at close range. */
export const SHORT_UNIT: Record<UnitSystem, Unit> = {
  metric: METRES,
  imperial: {name: 'ft', size: FOOT_M},
  nautical: METRES,
};

export const LONG_UNIT: Record<UnitSystem, Unit> = {
  metric: {name: 'km', size: 1000},
  imperial: {name: 'mi', size: MILE_M},
  nautical: {name: 'nauticalMiles', size: NAUTICAL_MILE_M},
};

export const SPEED_UNIT: Record<UnitSystem, Unit> = {
  metric: {name: 'kmh', size: 1000 / HOUR_S},
  imperial: {name: 'mph', size: MILE_M / HOUR_S},
  nautical: {name: 'knots', size: NAUTICAL_MILE_M / HOUR_S},
};

export const distanceLadder = (
  units: UnitSystem,
  shortDecimals: number,
): Ladder => [
  // At sea, anything from a cable (0.1 NM) up is given in miles.
  step(SHORT_UNIT[units], shortDecimals, units === 'nautical' ? 185 : 1000),
  step(LONG_UNIT[units], 2 + shortDecimals, 10),
  step(LONG_UNIT[units], 1 + shortDecimals, 1000),
  step(LONG_UNIT[units], shortDecimals),
];

const SQUARE_METRES: Unit = {name: 'm2', size: 1};
const SMALL_METRIC_AREAS: Ladder = [
  step(SQUARE_METRES, 1, 1000),
  step(SQUARE_METRES, 0, 100_000),
  step({name: 'ha', size: 10_000}, 2, 1000),
];

export const AREA_LADDER: Record<UnitSystem, Ladder> = {
  metric: [...SMALL_METRIC_AREAS, step({name: 'km2', size: 1e6}, 2)],
  imperial: [
    step({name: 'ft2', size: FOOT_M ** 2}, 0, 43_560),
    step({name: 'acres', size: 43_560 * FOOT_M ** 2}, 2, 6400),
    step({name: 'mi2', size: MILE_M ** 2}, 2),
  ],
  nautical: [
    ...SMALL_METRIC_AREAS,
    step({name: 'nauticalMiles2', size: NAUTICAL_MILE_M ** 2}, 2),
  ],
};

export const DURATION_LADDER: Ladder = [
  step({name: 'seconds', size: 1}, 0, 60),
  step({name: 'minutes', size: 60}, 0, 100),
  step({name: 'hours', size: HOUR_S}, 1, 48),
  step({name: 'days', size: 24 * HOUR_S}, 1),
];

export const FILE_SIZE_LADDER: Ladder = [
  step({name: 'kilobytes', size: 1e3}, 0, 1000),
  step({name: 'megabytes', size: 1e6}, 1, 10),
  step({name: 'megabytes', size: 1e6}, 0, 1000),
  step({name: 'gigabytes', size: 1e9}, 2),
];

/** Judged after rounding, so that 999.6 m reads 1.00 km and not 1,000 m. */
export const stepFor = (amount: number, ladder: Ladder): Step =>
  ladder.find(
    ({size, decimals, below}) =>
      Math.abs(roundTo(amount / size, decimals)) < below,
  ) ?? ladder[0];
