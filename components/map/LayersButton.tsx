import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {MAP_MODES} from '../../models/map';
import {useAppDispatch, useSetting} from '../../redux/hooks/hooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import ActionRow from '../common/ActionRow';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import Sheet from '../common/Sheet';

const LayersButton = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mode = useSetting('mapMode');
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton
        kind="floating"
        icon="layers"
        label={t('map.layers')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('map.layers')} onClose={() => setOpen(false)}>
          <Segmented
            label={t('map.layers')}
            options={MAP_MODES.map(value => ({
              value,
              label: t(`map.modes.${value}`),
            }))}
            value={mode}
            onChange={mapMode => {
              setOpen(false);
              dispatch(settingsChanged({mapMode}));
            }}
          />
          <ActionRow
            opens
            icon="map"
            label={t('offlineMaps.title')}
            hint={t('offlineMaps.description')}
            onPress={() => {
              setOpen(false);
              navigation.navigate('OfflineMaps');
            }}
          />
        </Sheet>
      )}
    </>
  );
};

export default LayersButton;
