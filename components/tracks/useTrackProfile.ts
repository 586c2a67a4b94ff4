import {useEffect, useEffectEvent, useState} from 'react';
import {useRuntime} from '../../context/RuntimeContext';
import type {TrackProfile} from '../../geo/track/profile';
import type {Track} from '../../models/track';
import {readProfile} from '../../services/recording/readProfile';

/** Reads once, so the component that uses it is keyed by the track's id. */
export function useTrackProfile(track: Track) {
  const {trackStore} = useRuntime();
  const [profile, setProfile] = useState<TrackProfile | 'reading' | 'failed'>(
    'reading',
  );
  const read = useEffectEvent((signal: AbortSignal) =>
    readProfile(trackStore, track, signal),
  );

  useEffect(() => {
    if (profile === 'reading') {
      const reading = new AbortController();
      read(reading.signal).then(
        result => result && setProfile(result),
        () => setProfile('failed'),
      );
      return () => reading.abort();
    }
  }, [profile]);

  return {profile, retry: () => setProfile('reading')};
}
