import {useEffect, useReducer} from 'react';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsOnScreen} from './useIsOnScreen';

/** The phone's time. It renders on each whole second from `sinceMs` while the screen is in front. */
export function useNowMs(sinceMs = 0): number {
  const {clock} = useRuntime();
  const onScreen = useIsOnScreen();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (onScreen) {
      const timer = setTimeout(tick, 1000 - ((clock.nowMs() - sinceMs) % 1000));
      return () => clearTimeout(timer);
    }
  }, [clock, onScreen, sinceMs, ticks]);

  return clock.nowMs();
}
