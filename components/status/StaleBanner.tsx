import Banner from '../common/Banner';
import {useStaleNotice} from '../fix/useStaleNotice';

const StaleBanner = () => {
  const notice = useStaleNotice();
  return notice !== null && <Banner title={notice} />;
};

export default StaleBanner;
