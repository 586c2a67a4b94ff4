import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useRuntime} from '../../context/RuntimeContext';

/** True while this screen is the one in front and the app is visible. */
export function useIsOnScreen(): boolean {
  const {visibility} = useRuntime();
  const appVisible = useSyncExternalStore(
    visibility.onChange,
    visibility.isVisible,
  );
  return useIsFocused() && appVisible;
}
