/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** As UTF-8, where one unit of a string takes three bytes at most. */
export const fitsBytes = (text: string, maxBytes: number) =>
  text.length * 3 <= maxBytes ||
  new TextEncoder().encode(text).length <= maxBytes;

// These check a million points on a phone, so they neither copy nor explain.
type Guard<Value> = (value: unknown) => value is Value;
export type Guards<Shape> = {[Name in keyof Shape]-?: Guard<Shape[Name]>};

export const isPresent = (value: unknown): value is {} | null =>
  value !== undefined;

export const isBoolean = (value: unknown) => typeof value === 'boolean';

export const isNumber = (value: unknown): value is number =>
  Number.isFinite(value);

export const isCount = (value: unknown): value is number =>
  isNumber(value) && Number.isInteger(value) && value >= 0;

export const numberIn =
  (min: number, max: number) =>
  (value: unknown): value is number =>
    typeof value === 'number' && value >= min && value <= max;

export const isText = (value: unknown) => typeof value === 'string';

export const oneOf =
  <Value>(values: readonly Value[]) =>
  (value: unknown): value is Value =>
    values.includes(value as Value);

export const orNull =
  <Value>(guard: Guard<Value>) =>
  (value: unknown): value is Value | null =>
    value === null || guard(value);

export const listOf =
  <Item>(guard: Guard<Item>) =>
  (value: unknown): value is Item[] =>
    Array.isArray(value) && value.every(guard);

export function shapeOf<Shape>(guards: Guards<Shape>) {
  const names = Object.keys(guards) as (keyof Shape)[];
  return (value: unknown): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    names.every(name => guards[name]((value as Shape)[name]));
}
