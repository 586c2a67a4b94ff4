import React, {type ReactElement} from 'react';
import {StyleSheet, VirtualizedList} from 'react-native';
import type {Waypoint} from '../../models/waypoint';
import {
  useRankedWaypoints,
  type FoundWaypoints,
  type RankedWaypoints,
} from './useOrderedWaypoints';
import WaypointRow from './WaypointRow';

/** In screens. Every row that is drawn costs a little at each fix. */
const DRAWN_WINDOW = 2;

const countOf = (ranked: RankedWaypoints) => ranked.length;
const itemAt = (ranked: RankedWaypoints, rank: number) => ranked.at(rank);
// By rank, so that a new order refills the rows that are drawn and mounts none.
const keyOf = (_waypoint: Waypoint, rank: number) => String(rank);
const renderRow = ({item}: {item: Waypoint}) => <WaypointRow waypoint={item} />;

interface WaypointListProps {
  found: FoundWaypoints;
  header: ReactElement;
  whenEmpty: ReactElement;
}

const WaypointList = ({found, header, whenEmpty}: WaypointListProps) => (
  <VirtualizedList
    data={useRankedWaypoints(found)}
    getItemCount={countOf}
    getItem={itemAt}
    keyExtractor={keyOf}
    renderItem={renderRow}
    windowSize={DRAWN_WINDOW}
    ListHeaderComponent={header}
    ListEmptyComponent={whenEmpty}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.clearOfAddButton}
  />
);

const styles = StyleSheet.create({
  clearOfAddButton: {paddingBottom: 88},
});

export default WaypointList;
