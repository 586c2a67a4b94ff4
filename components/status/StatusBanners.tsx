import ReceiverBanner from './ReceiverBanner';
import LocationBanner from './LocationBanner';
import StaleBanner from './StaleBanner';
import StorageBanner from './StorageBanner';

interface StatusBannersProps {
  /** For a screen that shows the fix but does not give its age itself. */
  withFixAge?: boolean;
}

/** Whatever is wrong with location access, the receiver or storage. */
const StatusBanners = ({withFixAge}: StatusBannersProps) => (
  <>
    <LocationBanner />
    <ReceiverBanner />
    <StorageBanner />
    {withFixAge && <StaleBanner />}
  </>
);

export default StatusBanners;
