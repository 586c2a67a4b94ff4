import React from 'react';
import {useTranslation} from 'react-i18next';
import LocationBanner from '../components/common/LocationBanner';
import Screen from '../components/common/Screen';

const DashboardScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen title={t('tabs.Dashboard')}>
      <LocationBanner />
    </Screen>
  );
};

export default DashboardScreen;
