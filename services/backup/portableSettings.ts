import type {Settings} from '../../models/settings';
import {validSettings} from '../storage/settingsStore';

/** Consent, equipment and the navigation under way belong to one phone, and stay there. */
const PORTABLE: (keyof Settings)[] = [
  'theme',
  'locale',
  'units',
  'coordFormat',
  'timeMode',
  'dateFormat',
  'hour24',
  'northRef',
  'arrivalRadiusM',
  'trackIntervalS',
  'mapMode',
  'workOffline',
  'keepScreenOn',
];

export const portableSettings = (valueOf: (name: keyof Settings) => unknown) =>
  validSettings(name => (PORTABLE.includes(name) ? valueOf(name) : undefined));
