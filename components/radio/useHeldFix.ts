import {useState} from 'react';
import {useNowMs} from '../../context/useNowMs';
import type {Fix} from '../../models/position';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLastFix, selectStaleAgeS} from '../../redux/slices/positionSlice';

/** The last fix, which can be held so that its digits keep still while they are read out. */
export function useHeldFix() {
  const nowMs = useNowMs();
  const last = useAppSelector(selectLastFix);
  const staleAgeS = useAppSelector(selectStaleAgeS);
  const [held, setHeld] = useState<{fix: Fix; arrivedMs: number} | null>(null);

  return {
    fix: held?.fix ?? last,
    /** Null while the fix is fresh and live. */
    ageS: held ? (nowMs - held.arrivedMs) / 1000 : staleAgeS,
    stale: staleAgeS !== null,
    held: held !== null,
    toggleHold: () =>
      setHeld(
        held || !last
          ? null
          : {fix: last, arrivedMs: nowMs - (staleAgeS ?? 0) * 1000},
      ),
  };
}
