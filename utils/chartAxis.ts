import {roundUpToStep} from '../geo/roundSteps';

const MAX_SECTIONS = 4;

/** Whole, round ticks that take in the range. */
export function chartAxis(lowest: number, highest: number) {
  const step = roundUpToStep(Math.max(1, (highest - lowest) / MAX_SECTIONS));
  const bottom = Math.floor(lowest / step) * step;
  return {bottom, step, sections: Math.ceil((highest - bottom) / step)};
}
