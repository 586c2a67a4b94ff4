import AnchorIcon from './anchor.svg';
import ArrowLeftIcon from './arrow-left.svg';
import CarIcon from './car.svg';
import CheckIcon from './check.svg';
import ChevronDownIcon from './chevron-down.svg';
import ChevronRightIcon from './chevron-right.svg';
import CompassIcon from './compass.svg';
import CrossIcon from './cross.svg';
import CrosshairIcon from './crosshair.svg';
import DropletIcon from './droplet.svg';
import FishIcon from './fish.svg';
import FlagIcon from './flag.svg';
import GaugeIcon from './gauge.svg';
import HouseIcon from './house.svg';
import InfoIcon from './info.svg';
import MapIcon from './map.svg';
import MapPinIcon from './map-pin.svg';
import MapPinOffIcon from './map-pin-off.svg';
import MountainIcon from './mountain.svg';
import PlusIcon from './plus.svg';
import SettingsIcon from './settings.svg';
import TentIcon from './tent.svg';
import Trash2Icon from './trash-2.svg';
import TriangleAlertIcon from './triangle-alert.svg';
import XIcon from './x.svg';

export const ICONS = {
  anchor: AnchorIcon,
  'arrow-left': ArrowLeftIcon,
  car: CarIcon,
  check: CheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-right': ChevronRightIcon,
  compass: CompassIcon,
  cross: CrossIcon,
  crosshair: CrosshairIcon,
  droplet: DropletIcon,
  fish: FishIcon,
  flag: FlagIcon,
  gauge: GaugeIcon,
  house: HouseIcon,
  info: InfoIcon,
  map: MapIcon,
  'map-pin': MapPinIcon,
  'map-pin-off': MapPinOffIcon,
  mountain: MountainIcon,
  plus: PlusIcon,
  settings: SettingsIcon,
  tent: TentIcon,
  'trash-2': Trash2Icon,
  'triangle-alert': TriangleAlertIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;
