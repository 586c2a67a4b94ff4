import uuid from 'react-native-uuid';
import type {Waypoint, WaypointDraft} from '../../models/waypoint';

export const newId = () => uuid.v4();

export const newWaypoint = (
  draft: WaypointDraft,
  isoTime: string,
): Waypoint => ({
  ...draft,
  id: newId(),
  createdAt: isoTime,
  updatedAt: isoTime,
});
