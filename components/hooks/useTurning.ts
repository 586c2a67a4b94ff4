import {useCallback, useRef} from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {wrap180} from '../../geo/angles';

const SETTLE = {duration: 220, easing: Easing.out(Easing.quad)};

/** A rotation that eases the short way round, off the JavaScript thread and with no render. */
export function useTurning() {
  const shownDeg = useSharedValue(0);
  const goalDeg = useRef<number | null>(null);

  const turnTo = useCallback(
    (angleDeg: number) => {
      if (goalDeg.current === null) {
        goalDeg.current = wrap180(angleDeg);
        shownDeg.set(goalDeg.current);
      } else {
        goalDeg.current += wrap180(angleDeg - goalDeg.current);
        shownDeg.set(withTiming(goalDeg.current, SETTLE));
      }
    },
    [shownDeg],
  );
  const turned = useAnimatedStyle(() => ({
    transform: [{rotate: `${shownDeg.get()}deg`}],
  }));

  return {turned, turnTo};
}
