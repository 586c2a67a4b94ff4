import React from 'react';
import {useTranslation} from 'react-i18next';
import LocationBanner from '../components/common/LocationBanner';
import Screen from '../components/common/Screen';

const SettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen title={t('tabs.Settings')}>
      <LocationBanner />
    </Screen>
  );
};

export default SettingsScreen;
