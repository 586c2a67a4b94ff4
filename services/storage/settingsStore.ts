import {
  isBoolean,
  isCount,
  isNumber,
  isPresent,
  isText,
  oneOf,
  orNull,
  shapeOf,
  type Guards,
} from '../../formats/json';
import {POSITION} from '../../formats/library/records';
import {MAP_MODES} from '../../models/map';
import {
  COORDINATE_FORMATS,
  DATE_FORMATS,
  LANGUAGES,
  NORTH_REFERENCES,
  THEMES,
  TIME_MODES,
  UNIT_SYSTEMS,
  type Settings,
} from '../../models/settings';
import type {Database} from './database';
import {settingKey} from './keys';

const isPositive = (value: unknown): value is number =>
  isNumber(value) && value > 0;

const GUARDS: Guards<Settings> = {
  theme: oneOf(THEMES),
  locale: oneOf(['system', ...LANGUAGES]),
  units: oneOf(UNIT_SYSTEMS),
  coordFormat: oneOf(COORDINATE_FORMATS),
  timeMode: oneOf(TIME_MODES),
  dateFormat: oneOf(DATE_FORMATS),
  hour24: isBoolean,
  northRef: oneOf(NORTH_REFERENCES),
  arrivalRadiusM: isPositive,
  trackIntervalS: isPositive,
  activeTargetId: orNull(isText),
  legStart: orNull(shapeOf(POSITION)),
  followedTrack: orNull(
    shapeOf({
      trackId: isText,
      reversed: isBoolean,
      pointCount: isCount,
      progressM: orNull(isNumber),
    }),
  ),
  antennaHeightM: isNumber,
  receiver: orNull(shapeOf({id: isText, name: isText})),
  mapMode: oneOf(MAP_MODES),
  addressLookup: isBoolean,
  workOffline: isBoolean,
  keepScreenOn: isBoolean,
  welcomed: isBoolean,
  locationRefused: isBoolean,
  backgroundOffered: isBoolean,
};

const NAMES = Object.keys(GUARDS) as (keyof Settings)[];

/** The settings for which `valueOf` gives a valid value. */
export const validSettings = (
  valueOf: (name: keyof Settings) => unknown,
): Partial<Settings> =>
  Object.fromEntries(
    NAMES.map(name => [name, valueOf(name)] as const).filter(([name, value]) =>
      GUARDS[name](value),
    ),
  );

export const settingEntries = (settings: Partial<Settings>) =>
  Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      settingKey(name),
      JSON.stringify(value),
    ]),
  );

/** While the user's own choices are unknown, nothing is requested or asked anew. */
const WHILE_UNREAD: Partial<Settings> = {workOffline: true, welcomed: true};

/** Each setting has its own key, so changing one cannot overwrite another. */
export function createSettingsStore(database: Database) {
  let changed: Partial<Settings> = {};

  return {
    async read() {
      const stored = await database
        .read(NAMES.map(settingKey), isPresent)
        .catch(() => null);
      const settings = stored
        ? validSettings(name => stored.get(settingKey(name)))
        : WHILE_UNREAD;
      return {settings: {...settings, ...changed}, whole: stored !== null};
    },

    write(changes: Partial<Settings>) {
      changed = {...changed, ...changes};
      database.set(settingEntries(changes));
    },
  };
}
