import React from 'react';
import {useTranslation} from 'react-i18next';
import type {FollowMode} from '../../models/map';
import type {MapLink} from '../../services/map/mapLink';
import IconButton from '../common/IconButton';
import NorthButton from './NorthButton';
import {useMapState} from './useMapLink';

/** The icon shows the present mode, and the label says what a press does. */
const MODES = {
  free: {icon: 'locate', label: 'map.follow', next: 'northUp'},
  northUp: {icon: 'locate-fixed', label: 'map.courseUp', next: 'courseUp'},
  courseUp: {icon: 'navigation-2', label: 'map.northUp', next: 'northUp'},
} as const;

interface FollowButtonsProps {
  link: MapLink;
  follow: FollowMode;
  onChange(follow: FollowMode): void;
}

/** The follow toggle, and a north needle while the map is turned. */
const FollowButtons = ({link, follow, onChange}: FollowButtonsProps) => {
  const {t} = useTranslation();
  const bearingDeg = useMapState(link, ({viewport}) =>
    Math.round(viewport?.bearingDeg ?? 0),
  );
  const {icon, label, next} = MODES[follow];

  return (
    <>
      <IconButton
        kind="floating"
        icon={icon}
        label={t(label)}
        onPress={() => onChange(next)}
      />
      {bearingDeg !== 0 && (
        <NorthButton
          bearingDeg={bearingDeg}
          onPress={() =>
            follow === 'free'
              ? link.send({type: 'turnNorthUp'})
              : onChange('northUp')
          }
        />
      )}
    </>
  );
};

export default FollowButtons;
