import React, {useLayoutEffect, useState, type PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {createNanoEvents} from 'nanoevents';
import {useIsOnScreen} from '../context/useIsOnScreen';
import {useAppStore} from '../redux/hooks/hooks';

/** Holds the store's updates back from a hidden screen, so that fixes do not render it. */
const PausedWhileHidden = ({children}: PropsWithChildren) => {
  const store = useAppStore();
  const onScreen = useIsOnScreen();
  const [updates] = useState(() => createNanoEvents<{change(): void}>());
  const [pausableStore] = useState(() => ({
    ...store,
    subscribe: (listener: () => void) => updates.on('change', listener),
  }));

  // A layout effect, so that the screen has caught up before it is painted.
  useLayoutEffect(() => {
    if (onScreen) {
      const passOn = () => updates.emit('change');
      passOn();
      return store.subscribe(passOn);
    }
  }, [onScreen, store, updates]);

  return <Provider store={pausableStore}>{children}</Provider>;
};

export const pausedWhileHidden = ({children}: PropsWithChildren) => (
  <PausedWhileHidden>{children}</PausedWhileHidden>
);
