import {createLookupLimit} from './address/lookupLimit';
import {createPhoneReceiver} from './position/phoneReceiver';
import {createSwitchedSource} from './position/switchedSource';
import {createExternalReceiver} from './receiver/externalReceiver';
import type {Services} from './services';
import {createStorage} from './storage/storage';
import {createTranslator} from './system/translator';

/** The services, and the long-lived portable logic that runs on them. */
export function createRuntime(services: Services) {
  return {
    ...services,
    ...createStorage(services.keyValueStore),
    i18n: createTranslator(),
    limitLookups: createLookupLimit(),
    position: createSwitchedSource(services.sensors, services.clock),
    externalReceiver: createExternalReceiver(
      services.bluetooth,
      services.clock,
    ),
    phoneReceiver: createPhoneReceiver(services.sensors, services.clock),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
