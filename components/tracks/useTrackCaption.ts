import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Track} from '../../models/track';

/** The line under a track's name. */
export function useTrackCaption({state, startedAt}: Track): string {
  const {t} = useTranslation();
  const format = useFormat();

  if (state !== 'done') {
    return t(`recording.${state}`);
  }
  return startedAt === null
    ? t('tracks.route')
    : format.dateTime(Date.parse(startedAt));
}
