import {addListener} from '@reduxjs/toolkit';
import type {AppDispatch, AppThunk, RootState} from '../store/store';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Calls back now and whenever the selected value changes, for the app's lifetime. */
export const watchState =
  <Value>(
    select: (state: RootState) => Value,
    onValue: (value: Value) => void,
  ): AppThunk =>
  (dispatch, getState) => {
    let known = select(getState());
    dispatch(
      addAppListener({
        predicate: () => select(getState()) !== known,
        effect: () => {
          known = select(getState());
          onValue(known);
        },
      }),
    );
    onValue(known);
  };
