import React, {useCallback, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {SIZES} from '../../context/ThemeContext';
import type {Track} from '../../models/track';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLibraryLoading} from '../../redux/slices/storageSlice';
import {selectTracks} from '../../redux/slices/trackSlice';
import ContentColumn from '../common/ContentColumn';
import NoTracks from './NoTracks';
import TrackMenu from './TrackMenu';
import TrackRow from './TrackRow';

const TrackList = ({header}: {header: ReactElement}) => {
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
        data={tracks}
        renderItem={renderRow}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ContentColumn style={styles.row}>
            {!loading && <NoTracks />}
          </ContentColumn>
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
