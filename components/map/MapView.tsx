import React, {type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRuntime} from '../../context/RuntimeContext';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import type {MapLink} from '../../services/map/mapLink';
import {MAP_PROVIDER} from '../../services/map/provider';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {useTileFeed} from './feeds/useTileFeed';
import MapNote, {MAX_MAP_TEXT_SCALE} from './MapNote';
import MapPage from './MapPage';
import ScaleBar from './ScaleBar';
import {useMapCommand, useMapState} from './useMapLink';

const CREDIT = MAP_PROVIDER.credits
  .map(({text}) => text.replace(/ /g, '\u00a0'))
  .join(' ');

interface MapViewProps {
  link: MapLink;
  /** How much of the map's lower edge a sheet covers. */
  bottomInset: number;
  note?: ReactNode;
  buttons?: ReactNode;
}

/** A map with its tiles, scale, zoom and credit. Children lie over its uncovered part. */
const MapView = ({
  link,
  bottomInset,
  note,
  buttons,
  children,
}: PropsWithChildren<MapViewProps>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tileSource} = useRuntime();
  const {left, right} = useSafeAreaInsets();
  const gap = useTileFeed(link);
  const unsupported = useMapState(link, ({status}) => status === 'unsupported');
  const zoomBy = (levels: number) => () => link.send({type: 'zoomBy', levels});

  useMapCommand(link, {type: 'setInset', bottom: bottomInset});

  return (
    <View style={styles.map}>
      <MapPage link={link} />
      <View
        style={[
          styles.uncovered,
          unsupported && styles.hidden,
          {bottom: bottomInset, marginHorizontal: Math.max(left, right)},
        ]}>
        {children}
        <View style={styles.top}>
          <View style={styles.readings}>
            {note}
            {gap && <MapNote icon="cloud-off" text={t(`map.gap.${gap}`)} />}
          </View>
          <View style={styles.buttons}>{buttons}</View>
        </View>
        <View style={styles.bottom}>
          <View style={styles.readings}>
            <ScaleBar link={link} />
            {tileSource && (
              <AppText
                variant="tiny"
                maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
                style={styles.credit}>
                {CREDIT}
              </AppText>
            )}
          </View>
          <IconButton
            kind="floating"
            icon="minus"
            label={t('map.zoomOut')}
            onPress={zoomBy(-1)}
          />
          <IconButton
            kind="floating"
            icon="plus"
            label={t('map.zoomIn')}
            onPress={zoomBy(1)}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  map: {flex: 1, backgroundColor: colors.page},
  hidden: {display: 'none'},
  uncovered: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    padding: SIZES.gap,
    gap: 8,
    pointerEvents: 'box-none',
  },
  top: {flex: 1, flexDirection: 'row', gap: 8, pointerEvents: 'box-none'},
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  readings: {flex: 1, alignItems: 'flex-start', gap: 4, pointerEvents: 'none'},
  // On a short screen they go on in a second column.
  buttons: {flexWrap: 'wrap-reverse', gap: 8, pointerEvents: 'box-none'},
  credit: {
    fontSize: 10.5,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 4,
    backgroundColor: `${colors.card}d9`,
  },
}));

export default MapView;
