import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {clamp} from '../../geo/clamp';

const MAX_SIZE = 420;
const MIN_SIZE = 180;
const SIDE_MARGINS = 56;

/** The diameter of a round instrument that leaves its figures in view. */
export function useDialSize(shareOfHeight: number): number {
  const {width, height} = useSafeAreaFrame();
  const room = Math.min(width - SIDE_MARGINS, height * shareOfHeight);
  return Math.round(clamp(room, MIN_SIZE, MAX_SIZE));
}
