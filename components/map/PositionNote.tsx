import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectLastFix,
  selectLocationAccess,
  selectStaleAgeS,
} from '../../redux/slices/positionSlice';
import MapNote from './MapNote';

/** Says so when the dot is old, or has yet to appear. */
const PositionNote = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const hadFix = useAppSelector(state => selectLastFix(state) !== null);
  const ageS = useAppSelector(selectStaleAgeS);
  const allowed = useAppSelector(selectLocationAccess) === 'granted';

  if (!hadFix) {
    return allowed && <MapNote icon="satellite" text={t('map.noPosition')} />;
  }
  return (
    ageS !== null && (
      <MapNote
        icon="clock"
        color="warning"
        text={t('navigate.lastFix', {age: format.duration(ageS).text})}
      />
    )
  );
};

export default PositionNote;
