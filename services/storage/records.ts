import uuid from 'react-native-uuid';
import type {Waypoint, WaypointDraft} from '../../models/waypoint';

export const newId = () => uuid.v4();

export const newWaypoint = (draft: WaypointDraft, time: string): Waypoint => ({
  ...draft,
  id: newId(),
  createdAt: time,
  updatedAt: time,
});
