import {useEffect, useState} from 'react';
import {useNavigation, useRoute} from '@react-navigation/native';
import type {FollowMode} from '../../models/map';
import type {TabScreen} from '../../navigation/routes';
import type {MapLink} from '../../services/map/mapLink';
import {useMapCommand, useMapEvent, useSendToPage} from './useMapLink';

/** The map follows the position until the user pans it or asks to be shown a place. */
export function useFollow(link: MapLink) {
  const navigation = useNavigation<TabScreen<'Map'>['navigation']>();
  const points = useRoute<TabScreen<'Map'>['route']>().params?.show;
  const send = useSendToPage(link);
  const [chosen, choose] = useState<FollowMode>('northUp');
  const follow = points ? 'free' : chosen;

  useMapCommand(link, {type: 'setFollow', follow});
  useMapEvent(link, 'panned', () => choose('free'));

  useEffect(() => {
    if (points && send) {
      send({type: 'show', points});
      choose('free');
      navigation.setParams({show: undefined});
    }
  }, [points, send, navigation]);

  return [follow, choose] as const;
}
