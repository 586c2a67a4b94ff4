import {useState} from 'react';
import {useNowMs} from '../hooks/useNowMs';
import type {Fix} from '../../models/position';
import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectIsFixLive,
  selectLastFix,
  selectStaleAgeS,
} from '../../redux/slices/positionSlice';

/** The last fix, which can be held so that its digits keep still while they are read out. */
export function useHeldFix() {
  const nowMs = useNowMs();
  const last = useAppSelector(selectLastFix);
  const staleAgeS = useAppSelector(selectStaleAgeS);
  const live = useAppSelector(selectIsFixLive);
  const [held, setHeld] = useState<{fix: Fix; arrivedMs: number} | null>(null);

  return {
    fix: held?.fix ?? last,
    /** Null while the fix is live, or its age unknown. */
    ageS: held ? (nowMs - held.arrivedMs) / 1000 : staleAgeS,
    stale: !live,
    held: held !== null,
    toggleHold: () =>
      setHeld(
        held || !last
          ? null
          : {fix: last, arrivedMs: nowMs - (staleAgeS ?? 0) * 1000},
      ),
  };
}
