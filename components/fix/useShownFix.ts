import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectCurrentFix,
  selectIsFixLive,
  selectLastFix,
  selectStaleAgeS,
} from '../../redux/slices/positionSlice';

/** The last fix however old, the same while it is current, and the ink for its age. */
export function useShownFix() {
  const last = useAppSelector(selectLastFix);
  const current = useAppSelector(selectCurrentFix);
  const ageS = useAppSelector(selectStaleAgeS);
  const color = useAppSelector(selectIsFixLive)
    ? undefined
    : ('muted' as const);
  return {last, current, ageS, color};
}
