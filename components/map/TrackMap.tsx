import React from 'react';
import TrackFeed from './feeds/TrackFeed';
import MapView from './MapView';
import {useMapLink} from './useMapLink';

interface TrackMapProps {
  trackId: string;
  bottomInset: number;
}

/** One saved track, framed above the sheet. */
const TrackMap = ({trackId, bottomInset}: TrackMapProps) => {
  const link = useMapLink();

  return (
    <MapView link={link} bottomInset={bottomInset}>
      <TrackFeed link={link} trackId={trackId} role="saved" />
    </MapView>
  );
};

export default TrackMap;
