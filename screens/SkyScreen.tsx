import React from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../components/common/Card';
import Divider from '../components/common/Divider';
import StatusBanners from '../components/status/StatusBanners';
import Screen from '../components/common/Screen';
import DopFigures from '../components/fix/DopFigures';
import FixTypeRow from '../components/fix/FixTypeRow';
import ConstellationCounts from '../components/sky/ConstellationCounts';
import NoFeedBanner from '../components/sky/NoFeedBanner';
import {describeTally} from '../components/sky/readings';
import SatelliteTable from '../components/sky/SatelliteTable';
import SkyPlot from '../components/sky/SkyPlot';
import {useAppSelector} from '../redux/hooks/hooks';
import {selectSatellites} from '../redux/slices/positionSlice';

const SkyScreen = () => {
  const {t} = useTranslation();
  const satellites = useAppSelector(selectSatellites);

  return (
    <Screen
      back
      title={t('sky.title')}
      description={satellites && describeTally(satellites, t)}>
      <StatusBanners />
      {!satellites && <NoFeedBanner />}
      <SkyPlot satellites={satellites ?? []} />
      <ConstellationCounts satellites={satellites} />
      <Card>
        <DopFigures />
        <Divider />
        <FixTypeRow />
      </Card>
      <SatelliteTable satellites={satellites ?? []} />
    </Screen>
  );
};

export default SkyScreen;
