export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Into 0 ≤ x < 360. */
export const wrap360 = (degrees: number) => ((degrees % 360) + 360) % 360;

/** Into −180 ≤ x < 180: a longitude, or the short way round between headings. */
export const wrap180 = (degrees: number) =>
  degrees >= -180 && degrees < 180 ? degrees : wrap360(degrees + 180) - 180;
