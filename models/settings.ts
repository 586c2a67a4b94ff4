import type {MapMode} from './map';
import type {LatLon} from './position';
import type {ReceiverIdentity} from './receiver';
import type {FollowedTrack} from './guidance';

export const THEMES = ['auto', 'light', 'dark', 'night'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial', 'nautical'] as const;
export const COORDINATE_FORMATS = ['DD', 'DDM', 'DMS', 'UTM', 'MGRS'] as const;
export const TIME_MODES = ['local', 'utc'] as const;
export const DATE_FORMATS = [
  'locale',
  'YYYY-MM-DD',
  'DD.MM.YYYY',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
] as const;
export const NORTH_REFERENCES = ['true', 'magnetic'] as const;

/** Each language by its own name, so that its speakers can always find it. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];
export type NorthReference = (typeof NORTH_REFERENCES)[number];

export const isGridFormat = (format: CoordinateFormat) =>
  format === 'UTM' || format === 'MGRS';

export interface Settings {
  theme: (typeof THEMES)[number];
  locale: Language | 'system';
  units: UnitSystem;
  coordFormat: CoordinateFormat;
  timeMode: (typeof TIME_MODES)[number];
  dateFormat: (typeof DATE_FORMATS)[number];
  hour24: boolean;
  northRef: NorthReference;
  arrivalRadiusM: number;
  trackIntervalS: number;
  activeTargetId: string | null;
  /** Where the leg to the target began, for cross-track error. */
  legStart: LatLon | null;
  followedTrack: FollowedTrack | null;
  /** From the ground mark up to the antenna. */
  antennaHeightM: number;
  receiver: ReceiverIdentity | null;
  mapMode: MapMode;
  addressLookup: boolean;
  workOffline: boolean;
  keepScreenOn: boolean;
  welcomed: boolean;
  /** The last answer to this phone's own location question was no. */
  locationRefused: boolean;
  /** Background location has been explained, at the first recording. */
  backgroundOffered: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'auto',
  locale: 'system',
  units: 'metric',
  coordFormat: 'DD',
  timeMode: 'local',
  dateFormat: 'locale',
  hour24: true,
  northRef: 'true',
  arrivalRadiusM: 15,
  trackIntervalS: 2,
  activeTargetId: null,
  legStart: null,
  followedTrack: null,
  antennaHeightM: 0,
  receiver: null,
  mapMode: 'standard',
  addressLookup: false,
  workOffline: false,
  keepScreenOn: false,
  welcomed: false,
  locationRefused: false,
  backgroundOffered: false,
};
