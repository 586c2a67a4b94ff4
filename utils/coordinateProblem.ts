import type {TFunction} from 'i18next';
import type {Problem} from '../geo/coordinates/reading';

/** Why a typed position was refused, in the user's language. */
export const describeProblem = (
  {cause, value, within}: Problem,
  t: TFunction,
): string => t(`coordinates.problems.${cause}`, {value, within});
