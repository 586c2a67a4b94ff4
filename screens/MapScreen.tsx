import React, {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import StatusBanners from '../components/status/StatusBanners';
import LiveMap from '../components/map/LiveMap';
import MapSheet from '../components/map/MapSheet';
import MeasurePanel from '../components/measure/MeasurePanel';
import {useMeasuring} from '../components/measure/useMeasuring';
import RecordingPanel from '../components/recording/RecordingPanel';
import {themedStyles} from '../context/ThemeContext';

const MapScreen = () => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const measuring = useMeasuring();
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <View style={[styles.behindStatusBar, {height: top}]} />
      <View style={styles.body}>
        <LiveMap measuring={measuring} bottomInset={sheetHeight} />
        <MapSheet onCover={setSheetHeight}>
          {measuring.open ? (
            <MeasurePanel measuring={measuring} />
          ) : (
            <>
              <StatusBanners crowded />
              <RecordingPanel />
            </>
          )}
        </MapSheet>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  // The clock is light, and no tile can be trusted to be dark.
  behindStatusBar: {backgroundColor: colors.headerTop},
}));

export default MapScreen;
