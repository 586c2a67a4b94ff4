import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {createNearestFirst} from '../../geo/nearestFirst';
import {distanceM} from '../../geo/sphere';
import type {Waypoint} from '../../models/waypoint';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectWaypoints} from '../../redux/slices/waypointSlice';
import {matching} from '../../utils/search';
import ActionRow from '../common/ActionRow';
import AppText from '../common/AppText';
import {symbolIcon} from '../common/symbolIcons';
import TextField from '../common/TextField';

const MAX_ROWS = 6;

interface WaypointPickerProps {
  from: Waypoint;
  onPick(waypoint: Waypoint): void;
}

/** The other waypoints that match a search, the nearest few only. */
const WaypointPicker = ({from, onPick}: WaypointPickerProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const all = useAppSelector(selectWaypoints);
  const [query, setQuery] = useState('');
  const {foundCount, nearest} = useMemo(() => {
    const found = matching(all, query).filter(({id}) => id !== from.id);
    const atRank = createNearestFirst(found)(from);
    return {
      foundCount: found.length,
      nearest: found.slice(0, MAX_ROWS).map((_, rank) => atRank(rank)),
    };
  }, [all, query, from]);

  if (all.length < 2) {
    return <AppText color="muted">{t('survey.noOther')}</AppText>;
  }

  return (
    <>
      <TextField
        label={t('waypoints.search')}
        hint={foundCount > MAX_ROWS ? t('survey.nearestShown') : undefined}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View>
        {foundCount === 0 && (
          <AppText color="muted">{t('waypoints.noMatch')}</AppText>
        )}
        {nearest.map(waypoint => (
          <ActionRow
            key={waypoint.id}
            icon={symbolIcon(waypoint.symbol)}
            label={waypoint.name}
            value={format.distance(distanceM(from, waypoint)).text}
            onPress={() => onPick(waypoint)}
          />
        ))}
      </View>
    </>
  );
};

export default WaypointPicker;
