import {navigateToWaypoint} from '../../../redux/actions/guidanceActions';
import {
  markPosition,
  updateWaypoint,
} from '../../../redux/actions/waypointActions';
import {fakeServices} from '../../support/fakeServices';
import {pass, positionedApp} from '../../support/positionedApp';

const legStartLat = app => app.read(state => state.settings.legStart?.lat);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a leg begins again when its waypoint moves, but not on a new name or a restart', async () => {
  const app = await positionedApp();
  app.locate();
  const {id} = await app.dispatch(markPosition());
  app.locate({lat: 48.3});
  app.dispatch(navigateToWaypoint(id));
  app.locate({lat: 48.28});

  app.dispatch(updateWaypoint(id, {name: 'Buoy'}));
  expect(legStartLat(app)).toBe(48.3);
  app.dispatch(updateWaypoint(id, {lon: 16.5}));
  expect(legStartLat(app)).toBe(48.28);

  await pass();
  const restarted = await positionedApp(
    fakeServices({keyValueStore: app.keyValueStore}),
  );
  restarted.locate({lat: 48.27});
  expect(legStartLat(restarted)).toBe(48.28);
});
