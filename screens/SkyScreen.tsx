import {useTranslation} from 'react-i18next';
import GeometryCard from '../components/sky/GeometryCard';
import StatusBanners from '../components/status/StatusBanners';
import Screen from '../components/common/Screen';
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
      <GeometryCard />
      <SatelliteTable satellites={satellites ?? []} />
    </Screen>
  );
};

export default SkyScreen;
