const numberFormats = new Map<string, Intl.NumberFormat>();

/** Digits stay Latin in every language, to match coordinates and charts. */
export const withLatinDigits = (languageTag: string) =>
  `${languageTag}-u-nu-latn`;

export function formatNumber(
  value: number,
  decimals: number,
  languageTag: string,
): string {
  const key = `${languageTag} ${decimals}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(withLatinDigits(languageTag), {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    numberFormats.set(key, format);
  }
  // Without this, −0.04 would read "−0.0".
  return format.format(roundTo(value, decimals) === 0 ? 0 : value);
}

export const roundTo = (value: number, decimals: number) =>
  Number(value.toFixed(decimals));
