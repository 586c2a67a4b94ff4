/** The largest of … 0.5, 1, 2, 5, 10, 20 … that is not above the limit. */
export function roundDownToStep(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(digit => digit * power <= limit) ?? 1);
}
