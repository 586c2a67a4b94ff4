import React from 'react';
import {useTranslation} from 'react-i18next';
import LocationBanner from '../components/common/LocationBanner';
import Screen from '../components/common/Screen';

const MapScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen title={t('tabs.Map')}>
      <LocationBanner />
    </Screen>
  );
};

export default MapScreen;
