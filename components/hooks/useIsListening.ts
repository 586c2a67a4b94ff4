import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLocationAccess} from '../../redux/slices/positionSlice';
import {selectSourceName} from '../../redux/slices/receiverSlice';

/** Whether a fix can arrive at all, so that waiting for one makes sense. */
export const useIsListening = () =>
  useAppSelector(
    state =>
      selectSourceName(state) !== null ||
      [null, 'granted', 'approximate'].includes(selectLocationAccess(state)),
  );
