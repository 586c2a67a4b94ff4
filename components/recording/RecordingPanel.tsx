import React from 'react';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectOpenTrack} from '../../redux/slices/recordingSlice';
import RecordPrompt from './RecordPrompt';
import RecordingProgress from './RecordingProgress';

const RecordingPanel = () => {
  const track = useAppSelector(selectOpenTrack);

  return track ? <RecordingProgress track={track} /> : <RecordPrompt />;
};

export default RecordingPanel;
