import type {Settings} from '../../models/settings';

/** The external receiver's name, or null while the phone's own chip is in use. */
export const selectSourceName = ({settings}: {settings: Settings}) =>
  settings.receiver?.name ?? null;
