import type {Heading} from '../../models/position';
import type {NorthReference} from '../../models/settings';
import {wrap360} from '../angles';

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const compassPoint = (angleDeg: number) =>
  POINTS[Math.round(wrap360(angleDeg) / 45)] ?? 'n';

export const headingFrom = (north: NorthReference, heading: Heading | null) =>
  (north === 'true' ? heading?.trueDeg : heading?.magneticDeg) ?? null;
