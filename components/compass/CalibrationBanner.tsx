import React from 'react';
import {useTranslation} from 'react-i18next';
import {useHeadingValue} from '../hooks/useHeading';
import type {HeadingAccuracy} from '../../models/position';
import Banner from '../common/Banner';

const GOOD_ENOUGH: HeadingAccuracy = 2;

const CalibrationBanner = () => {
  const {t} = useTranslation();
  const poor = useHeadingValue(
    heading => heading !== null && heading.accuracy < GOOD_ENOUGH,
  );

  return (
    poor && (
      <Banner
        icon="infinity"
        title={t('compass.calibrate')}
        hint={t('compass.calibrateHint')}
      />
    )
  );
};

export default CalibrationBanner;
