import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../context/FormatContext';
import {framingPoints} from '../../geo/tiles';
import type {OwnMap} from '../../models/map';
import type {StackScreen} from '../../navigation/routes';
import {askToDeleteOwnMap, showOwnMap} from '../../redux/actions/ownMapActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Explanation from '../common/Explanation';
import SwitchRow from '../common/SwitchRow';

const OwnMapCard = ({map}: {map: OwnMap}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackScreen<'OfflineMaps'>['navigation']>();
  const {id, name, sizeBytes, minZoom, maxZoom, shown} = map;

  const zoomTo = () => {
    dispatch(showOwnMap(id, true));
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: {show: framingPoints(map)},
    });
  };

  return (
    <Card role="group" aria-label={name}>
      <Explanation
        icon="map"
        title={name}
        text={t('offlineMaps.details', {
          size: format.fileSize(sizeBytes).text,
          minZoom,
          maxZoom,
        })}
      />
      <SwitchRow
        label={t('offlineMaps.shown')}
        checked={shown}
        onChange={checked => dispatch(showOwnMap(id, checked))}
      />
      <ButtonRow>
        <Button
          kind="quietDanger"
          icon="trash-2"
          label={t('common.delete')}
          onPress={() => dispatch(askToDeleteOwnMap(map))}
        />
        <Button
          kind="secondary"
          icon="scan"
          label={t('offlineMaps.zoomTo')}
          onPress={zoomTo}
        />
      </ButtonRow>
    </Card>
  );
};

export default OwnMapCard;
