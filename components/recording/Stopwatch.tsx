import React from 'react';
import {useTranslation} from 'react-i18next';
import {useNowMs} from '../../context/useNowMs';
import type {Track} from '../../models/track';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectCountedAtMs} from '../../redux/slices/recordingSlice';
import {stopwatchS} from '../../services/recording/recorder';
import {formatStopwatch} from '../../utils/dates';
import {quantity} from '../../utils/formatter';
import Figure from '../common/Figure';

const Stopwatch = ({track}: {track: Track}) => {
  const {t} = useTranslation();
  const elapsedS = stopwatchS(
    track,
    useAppSelector(selectCountedAtMs),
    useNowMs(),
  );

  return (
    <Figure
      label={t('tracks.elapsed')}
      quantity={quantity(formatStopwatch(elapsedS))}
    />
  );
};

export default Stopwatch;
