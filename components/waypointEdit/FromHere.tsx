import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {bearingDeg, distanceM} from '../../geo/sphere';
import type {LatLon} from '../../models/position';
import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectCurrentFix,
  selectDeclinationDeg,
} from '../../redux/slices/positionSlice';
import AppText from '../common/AppText';

// Closer than this the distance reads 0 m, and a bearing would mean nothing.
const HERE_M = 0.5;

/** Distance and bearing from the current fix, if there is one. */
const FromHere = ({to}: {to: LatLon}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const fix = useAppSelector(selectCurrentFix);
  const declinationDeg = useAppSelector(selectDeclinationDeg);

  if (!fix) {
    return null;
  }
  const awayM = distanceM(fix, to);

  return (
    <AppText variant="caption" color="muted">
      {awayM < HERE_M
        ? t('coordinates.here')
        : t('coordinates.fromHere', {
            distance: format.distance(awayM).text,
            bearing: format.direction(bearingDeg(fix, to), declinationDeg).text,
          })}
    </AppText>
  );
};

export default FromHere;
