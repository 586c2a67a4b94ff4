import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectLastFix,
  selectLocationAccess,
} from '../../redux/slices/positionSlice';
import {useStaleNotice} from '../fix/useStaleNotice';
import MapNote from './MapNote';

/** Says so when the dot is old, or has yet to appear. */
const PositionNote = () => {
  const {t} = useTranslation();
  const hadFix = useAppSelector(state => selectLastFix(state) !== null);
  const staleNotice = useStaleNotice();
  const allowed = useAppSelector(selectLocationAccess) === 'granted';

  if (!hadFix) {
    return (
      allowed && <MapNote icon="satellite" text={t('navigate.waitingForFix')} />
    );
  }
  return (
    staleNotice !== null && (
      <MapNote icon="clock" color="warning" text={staleNotice} />
    )
  );
};

export default PositionNote;
