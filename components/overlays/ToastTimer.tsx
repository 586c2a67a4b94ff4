import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/hooks';
import {selectToast, toastHidden} from '../../redux/slices/messageSlice';

const SHOWN_MS = {done: 2500, error: 6000};

/** Speaks each toast and ends it. The screen in front draws it with `Toast`. */
const ToastTimer = () => {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      SHOWN_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return null;
};

export default ToastTimer;
