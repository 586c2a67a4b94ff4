import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectStaleAgeS} from '../../redux/slices/positionSlice';
import ReceiverBanner from '../receiver/ReceiverBanner';
import Banner from './Banner';
import LocationBanner from './LocationBanner';

/** Every reason why the position on a screen may not be live. */
const PositionBanners = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const ageS = useAppSelector(selectStaleAgeS);

  return (
    <>
      <LocationBanner />
      <ReceiverBanner />
      {ageS !== null && (
        <Banner
          title={t('navigate.lastFix', {age: format.duration(ageS).text})}
        />
      )}
    </>
  );
};

export default PositionBanners;
