const MAX_SECTIONS = 4;

/** Whole, round ticks that take in the range. */
export function chartAxis(lowest: number, highest: number) {
  const leastStep = Math.max(1, (highest - lowest) / MAX_SECTIONS);
  const power = 10 ** Math.floor(Math.log10(leastStep));
  const step =
    power * ([1, 2, 5].find(round => round * power >= leastStep) ?? 10);
  const bottom = Math.floor(lowest / step) * step;
  return {bottom, step, sections: Math.ceil((highest - bottom) / step)};
}
