import {createPhoneReceiver} from './position/phoneReceiver';
import {createSwitchedSource} from './position/switchedSource';
import type {Services} from './services';
import {createTranslator} from './system/translator';

/** The services, and the long-lived portable logic that runs on them. */
export function createRuntime(services: Services) {
  return {
    ...services,
    i18n: createTranslator(),
    position: createSwitchedSource(services.sensors, services.clock),
    phoneReceiver: createPhoneReceiver(services.sensors, services.clock),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
