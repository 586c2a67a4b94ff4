import {remembered} from './observable';
import {simulatedTimeMs, skipOneSecond} from './time';
import {changeWalker, WALKING_MPS, type Walker} from './walker';

export interface Solution {
  fixType: 'gps' | 'dgps' | 'rtkFloat' | 'rtkFixed';
  hAccM: number;
  /** Null for a 2D fix. */
  vAccM: number | null;
  hdop: number;
}

/** How well a receiver is doing. */
export interface Reception {
  solution: Solution | null;
  /** Null on a phone with no status feed. */
  satellitesInView: number | null;
}

export const SOLUTIONS = {
  gps: {fixType: 'gps', hAccM: 3.8, vAccM: 5.6, hdop: 0.8},
  dgps: {fixType: 'dgps', hAccM: 0.9, vAccM: 1.5, hdop: 0.7},
  rtkFloat: {fixType: 'rtkFloat', hAccM: 0.28, vAccM: 0.45, hdop: 0.6},
  rtkFixed: {fixType: 'rtkFixed', hAccM: 0.012, vAccM: 0.02, hdop: 0.6},
  none: null,
} satisfies Record<string, Solution | null>;

export const OPEN_SKY: Reception = {
  solution: SOLUTIONS.gps,
  satellitesInView: 28,
};
const TWO_D: Reception = {
  solution: {fixType: 'gps', hAccM: 32, vAccM: null, hdop: 4.2},
  satellitesInView: 4,
};
const POOR: Reception = {
  solution: {fixType: 'gps', hAccM: 140, vAccM: 210, hdop: 9.5},
  satellitesInView: 5,
};

function coldStart(sinceS: number): Reception {
  const satellitesInView = Math.min(28, Math.floor(sinceS));
  if (sinceS < 8) {
    return {solution: null, satellitesInView};
  }
  if (sinceS < 20) {
    return {...(sinceS < 14 ? POOR : TWO_D), satellitesInView};
  }
  return {...OPEN_SKY, satellitesInView};
}

interface Scenario {
  reception(sinceS: number): Reception;
  /** Without it, the user carries on as before. */
  start?: Partial<Walker>;
}

export const SCENARIOS = {
  Walk: {
    reception: () => OPEN_SKY,
    start: {goal: 'roam', paceMps: WALKING_MPS},
  },
  'Standing still': {reception: () => OPEN_SKY, start: {goal: null}},
  'Cold start': {reception: coldStart, start: {goal: null}},
  '2D fix': {reception: () => TWO_D},
  'Poor accuracy': {reception: () => POOR},
  'No status feed': {reception: () => ({...OPEN_SKY, satellitesInView: null})},
  RTK: {
    reception: () => ({solution: SOLUTIONS.rtkFixed, satellitesInView: 50}),
    start: {goal: null},
  },
  Boat: {
    reception: () => ({solution: SOLUTIONS.dgps, satellitesInView: 36}),
    // Six knots in the Gulf of Venice.
    start: {lat: 45.3, lon: 13.1, altitudeM: 2, paceMps: 3.087, goal: 'roam'},
  },
  'Signal lost': {reception: () => ({solution: null, satellitesInView: 2})},
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const scenario = remembered('scenario', {
  name: 'Walk' as ScenarioName,
  startedMs: 0,
});

export function playScenario(name: ScenarioName) {
  const {start = {}}: Scenario = SCENARIOS[name];
  scenario.set({name, startedMs: simulatedTimeMs()});
  changeWalker(start);
  skipOneSecond();
}

export function phoneReception(timeMs: number): Reception {
  const {name, startedMs} = scenario.get();
  return SCENARIOS[name].reception((timeMs - startedMs) / 1000);
}
