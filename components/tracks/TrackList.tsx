import React, {useCallback, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {SIZES} from '../../context/ThemeContext';
import type {Track} from '../../models/track';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLibraryLoading} from '../../redux/slices/storageSlice';
import {selectTracks} from '../../redux/slices/trackSlice';
import {matching} from '../../utils/search';
import ContentColumn from '../common/ContentColumn';
import NoMatches from '../waypoints/NoMatches';
import NoTracks from './NoTracks';
import TrackMenu from './TrackMenu';
import TrackRow from './TrackRow';

const TrackList = ({header, query}: {header: ReactElement; query: string}) => {
  const tracks = useAppSelector(selectTracks);
  const loading = useAppSelector(selectLibraryLoading);
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  const renderRow = useCallback<ListRenderItem<Track>>(
    ({item}) => (
      <ContentColumn style={styles.row}>
        <TrackRow track={item} onMenu={setMenuTrack} />
      </ContentColumn>
    ),
    [],
  );

  return (
    <>
      <FlatList
        data={matching(tracks, query)}
        keyboardShouldPersistTaps="handled"
        renderItem={renderRow}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          tracks.length > 0 ? (
            <NoMatches query={query} />
          ) : (
            <ContentColumn style={styles.row}>
              {!loading && <NoTracks />}
            </ContentColumn>
          )
        }
      />
      {menuTrack && (
        <TrackMenu track={menuTrack} onClose={() => setMenuTrack(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: SIZES.gap},
});

export default TrackList;
