import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../context/ThemeContext';
import type {Track} from '../../models/track';
import {changeTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import Divider from '../common/Divider';
import IconButton from '../common/IconButton';
import ScreenFrame from '../common/ScreenFrame';
import SwitchRow from '../common/SwitchRow';
import MapSheet from '../map/MapSheet';
import TrackMap from '../map/TrackMap';
import FollowTrackButtons from './FollowTrackButtons';
import TrackCharts from './TrackCharts';
import TrackFigures from './TrackFigures';
import TrackMenu from './TrackMenu';
import {useTrackCaption} from './useTrackCaption';

const TrackSummary = ({track}: {track: Track}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const caption = useTrackCaption(track);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <ScreenFrame
      title={track.name}
      description={caption}
      back
      headerEnd={
        <IconButton
          icon="ellipsis-vertical"
          kind="header"
          label={t('tracks.options', {name: track.name})}
          onPress={() => setMenuOpen(true)}
        />
      }>
      <View style={styles.body}>
        <TrackMap trackId={track.id} bottomInset={sheetHeight} />
        <MapSheet onCover={setSheetHeight}>
          <TrackFigures track={track} />
          {track.distanceM > 0 && <FollowTrackButtons trackId={track.id} />}
          <SwitchRow
            icon="map"
            label={t('tracks.showOnMap')}
            checked={track.shownOnMap}
            onChange={shownOnMap =>
              dispatch(changeTrack(track.id, {shownOnMap}))
            }
          />
          <Divider />
          <TrackCharts track={track} />
        </MapSheet>
      </View>
      <View style={[styles.behindHomeBar, {height: bottom}]} />
      {menuOpen && (
        <TrackMenu track={track} onClose={() => setMenuOpen(false)} />
      )}
    </ScreenFrame>
  );
};

const useStyles = themedStyles(colors => ({
  body: {flex: 1},
  behindHomeBar: {backgroundColor: colors.card},
}));

export default TrackSummary;
