import React, {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  useRef,
  type RefObject,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {SIZES} from '../../context/ThemeContext';
import {useCoordinateText} from '../hooks/useCoordinateText';
import {isSurveyGrade} from '../../geo/accuracy';
import type {Waypoint} from '../../models/waypoint';
import {askToDeleteWaypoint} from '../../redux/actions/waypointActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ContentColumn from '../common/ContentColumn';
import IconBadge from '../common/IconBadge';
import SwipeToDelete from '../common/SwipeToDelete';
import {symbolIcon} from '../common/symbolIcons';
import Touchable from '../common/Touchable';
import WaypointRange from './WaypointRange';

/** With less room than this for the words, the distance moves under them. */
const MIN_WORDS_WIDTH = 96;

const ShownWaypoint = createContext<Waypoint | null>(null);

const RowContent = () => {
  const waypoint = useContext(ShownWaypoint)!;
  const coordinateText = useCoordinateText();
  const {fontScale} = useWindowDimensions();
  const {name, symbol, quality} = waypoint;

  return (
    <>
      <IconBadge name={symbolIcon(symbol)} />
      <View style={styles.texts}>
        <View style={[styles.words, {flexBasis: MIN_WORDS_WIDTH * fontScale}]}>
          <AppText weight="medium" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {coordinateText(waypoint, {precise: isSurveyGrade(quality)})}
          </AppText>
        </View>
        <WaypointRange to={waypoint} />
      </View>
    </>
  );
};

const RowCard = memo(({shown}: {shown: RefObject<Waypoint>}) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const open = () =>
    navigation.navigate('WaypointEdit', {id: shown.current.id});

  return (
    <ContentColumn style={styles.row}>
      <SwipeToDelete
        onDelete={() => dispatch(askToDeleteWaypoint(shown.current))}>
        <Card style={styles.card}>
          <Touchable onPress={open} style={styles.content}>
            <RowContent />
          </Touchable>
        </Card>
      </SwipeToDelete>
    </ContentColumn>
  );
});

/** Another waypoint renders only the content. The card's gestures cost several times as much. */
const WaypointRow = ({waypoint}: {waypoint: Waypoint}) => {
  const shown = useRef(waypoint);
  useLayoutEffect(() => {
    shown.current = waypoint;
  });

  return (
    <ShownWaypoint value={waypoint}>
      <RowCard shown={shown} />
    </ShownWaypoint>
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: SIZES.gap},
  card: {padding: 0},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    padding: SIZES.gap,
    minHeight: 72,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  words: {flexGrow: 1, flexShrink: 1},
});

export default memo(WaypointRow);
