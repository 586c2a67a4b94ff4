import React, {useState, type ReactElement} from 'react';
import {
  StyleSheet,
  VirtualizedList,
  type ListRenderItemInfo,
} from 'react-native';
import {
  useRankedWaypoints,
  type FoundWaypoints,
  type RankedWaypoints,
} from './useOrderedWaypoints';
import WaypointRow from './WaypointRow';

/** In screens. Every row that is drawn costs a little at each fix. */
const DRAWN_WINDOW = 2;
/** A screenful. These stay drawn however far the list is scrolled. */
const FIRST_ROWS = 6;
const FAR_DOWN_POINTS = 2000;
/** Far down, distances are so alike that every step would swap the rows under a finger. */
const FAR_DOWN_SLACK_M = 25;

const countOf = (ranked: RankedWaypoints) => ranked.length;
// The list asks for items far from the screen too, so only a drawn row looks its waypoint up.
const itemAt = (ranked: RankedWaypoints) => ranked;
// By rank, so that a new order refills the rows that are drawn and mounts none.
const keyOf = (_ranked: RankedWaypoints, rank: number) => String(rank);
const renderRow = ({item, index}: ListRenderItemInfo<RankedWaypoints>) => (
  <WaypointRow waypoint={item.at(index)} />
);

interface WaypointListProps {
  found: FoundWaypoints;
  header: ReactElement;
  whenEmpty: ReactElement;
}

const WaypointList = ({found, header, whenEmpty}: WaypointListProps) => {
  const [farDown, setFarDown] = useState(false);

  return (
    <VirtualizedList
      data={useRankedWaypoints(found, farDown ? FAR_DOWN_SLACK_M : 0)}
      onScroll={({nativeEvent}) =>
        setFarDown(nativeEvent.contentOffset.y > FAR_DOWN_POINTS)
      }
      getItemCount={countOf}
      getItem={itemAt}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={FIRST_ROWS}
      windowSize={DRAWN_WINDOW}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.clearOfAddButton}
    />
  );
};

const styles = StyleSheet.create({
  clearOfAddButton: {paddingBottom: 88},
});

export default WaypointList;
