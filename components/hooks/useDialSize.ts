import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_SIZE = 420;
const MIN_SIZE = 180;
const SIDE_MARGINS = 56;

/** The diameter of a round instrument that leaves its figures in view. */
export function useDialSize(shareOfHeight: number): number {
  const {width, height} = useSafeAreaFrame();
  return Math.round(
    Math.max(
      MIN_SIZE,
      Math.min(width - SIDE_MARGINS, height * shareOfHeight, MAX_SIZE),
    ),
  );
}
