import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../context/FormatContext';
import {useStaleNotice} from '../fix/useStaleNotice';
import {useCoordinateText} from '../hooks/useCoordinateText';
import {bearingDeg, distanceM} from '../../geo/sphere';
import {navigateToWaypoint} from '../../redux/actions/guidanceActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/hooks';
import {
  selectCurrentFix,
  selectDeclinationDeg,
} from '../../redux/slices/positionSlice';
import {selectWaypointById} from '../../redux/slices/waypointSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import Sheet from '../common/Sheet';

const PinSheet = ({id, onClose}: {id: string; onClose(): void}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const coordinateText = useCoordinateText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const waypoint = useAppSelector(state => selectWaypointById(state, id));
  const fix = useAppSelector(selectCurrentFix);
  const declinationDeg = useAppSelector(selectDeclinationDeg);
  const staleNotice = useStaleNotice();
  const color = staleNotice === null ? undefined : 'muted';

  return (
    waypoint && (
      <Sheet title={waypoint.name} onClose={onClose}>
        <AppText color="muted">{coordinateText(waypoint)}</AppText>
        {waypoint.notes !== '' && (
          <AppText numberOfLines={3}>{waypoint.notes}</AppText>
        )}
        <FigureRow>
          <Figure
            label={t('figures.distance')}
            color={color}
            quantity={format.distance(fix && distanceM(fix, waypoint))}
          />
          <Figure
            label={t('figures.bearing')}
            color={color}
            quantity={format.direction(
              fix && bearingDeg(fix, waypoint),
              declinationDeg,
            )}
          />
        </FigureRow>
        {staleNotice !== null && (
          <AppText variant="caption" color="warning">
            {staleNotice}
          </AppText>
        )}
        <ButtonRow>
          <Button
            kind="secondary"
            icon="pencil"
            label={t('map.editWaypoint')}
            onPress={() => {
              onClose();
              navigation.navigate('WaypointEdit', {id});
            }}
          />
          <Button
            icon="navigation"
            label={t('common.navigate')}
            onPress={() => {
              onClose();
              dispatch(navigateToWaypoint(id));
              navigation.navigate('Navigate');
            }}
          />
        </ButtonRow>
      </Sheet>
    )
  );
};

export default PinSheet;
