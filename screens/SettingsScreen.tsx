import React from 'react';
import {useTranslation} from 'react-i18next';
import ActionRow from '../components/common/ActionRow';
import Card from '../components/common/Card';
import StatusBanners from '../components/status/StatusBanners';
import Screen from '../components/common/Screen';
import TileCacheRow from '../components/settings/TileCacheRow';
import DataCard from '../components/settings/DataCard';
import DisplayCard from '../components/settings/DisplayCard';
import FieldWorkCard from '../components/settings/FieldWorkCard';
import FormatsCard from '../components/settings/FormatsCard';
import PermissionsCard from '../components/settings/PermissionsCard';
import SettingSwitch from '../components/settings/SettingSwitch';
import TimeCard from '../components/settings/TimeCard';
import type {TabScreen} from '../navigation/routes';

const SettingsScreen = ({navigation}: TabScreen<'Settings'>) => {
  const {t} = useTranslation();

  return (
    <Screen title={t('tabs.Settings')} description={t('settings.description')}>
      <StatusBanners />
      <DisplayCard />
      <FormatsCard />
      <TimeCard />
      <FieldWorkCard />
      <Card dense title={t('settings.network')}>
        <ActionRow
          opens
          label={t('offlineMaps.title')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <TileCacheRow />
        <SettingSwitch name="addressLookup" />
        <SettingSwitch name="workOffline" />
      </Card>
      <PermissionsCard />
      <DataCard />
      <Card dense>
        <ActionRow
          opens
          icon="info"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
};

export default SettingsScreen;
