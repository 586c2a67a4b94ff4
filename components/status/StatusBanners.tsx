import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectStaleAgeS} from '../../redux/slices/positionSlice';
import ReceiverBanner from './ReceiverBanner';
import Banner from '../common/Banner';
import LocationBanner from './LocationBanner';
import StorageBanner from './StorageBanner';

interface StatusBannersProps {
  /** For a screen that shows the fix but does not give its age itself. */
  withFixAge?: boolean;
}

/** Whatever is wrong with location access, the receiver or storage. */
const StatusBanners = ({withFixAge}: StatusBannersProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const ageS = useAppSelector(state =>
    withFixAge ? selectStaleAgeS(state) : null,
  );

  return (
    <>
      <LocationBanner />
      <ReceiverBanner />
      <StorageBanner />
      {ageS !== null && (
        <Banner
          title={t('navigate.lastFix', {age: format.duration(ageS).text})}
        />
      )}
    </>
  );
};

export default StatusBanners;
