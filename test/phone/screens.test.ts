import {format} from 'node:util';
import {NativeModules} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {navigateToWaypoint} from '../../redux/actions/guidanceActions';
import {
  finishRecording,
  startRecording,
} from '../../redux/actions/recordingActions';
import {markPosition} from '../../redux/actions/waypointActions';
import {
  allowLocation,
  reportLocation,
  showApp,
  tabNavigation,
} from './support/app';
import {treeFaults} from './support/treeFaults';

const {Positioning} = NativeModules;
// Both are about the bottom sheet library's own code.
const NOT_OURS =
  /Dependencies should only be used on the web|scrollable node handle/;
const LAYOUT = {x: 0, y: 0, width: 390, height: 600};

/** Walks 8 m north under one satellite, with the compass on. */
async function walk() {
  for (let step = 0; step < 4; step++) {
    await reportLocation({
      lat: 48.249479 + step * 0.000025,
      timeMs: Date.now() + step * 2000,
    });
  }
  await act(async () => {
    Positioning.onHeading.emit({magneticDeg: 40, errorDeg: 10});
    Positioning.onSignals.emit([
      {
        constellationType: 1,
        svid: 5,
        elevationDeg: 62,
        azimuthDeg: 48,
        cn0DbHz: 44,
        usedInFix: true,
      },
    ]);
  });
}

// Charts and plots draw nothing until they know their size.
const layOut = () =>
  act(async () =>
    screen.root
      .findAll(({type, props}) => type === 'View' && props.onLayout)
      .forEach(({props}) =>
        props.onLayout({nativeEvent: {layout: LAYOUT}, persist() {}}),
      ),
  );

test('every screen makes a tree that a phone can show', async () => {
  const complaints = new Set();
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.add(format(...parts)));
  }
  const {store} = await showApp();
  const run = action => act(async () => store.dispatch(action));
  expect(treeFaults(screen.toJSON())).toEqual([]);

  await allowLocation();
  await run(startRecording());
  await walk();
  const trackId = await run(finishRecording());
  const waypoint = await run(markPosition());
  await run(navigateToWaypoint(waypoint.id));
  await run(startRecording());

  const params = {TrackSummary: {id: trackId}, WaypointEdit: {id: waypoint.id}};
  const tabs = tabNavigation();
  const stack = tabs.getParent();
  const opened = [];
  for (const navigation of [tabs, stack]) {
    for (const name of navigation.getState().routeNames) {
      await act(async () => navigation.navigate(name, params[name]));
      await layOut();
      await walk();
      const {routes, index} = navigation.getState();
      opened.push(routes[index].name);
      expect({name, faults: treeFaults(screen.toJSON())}).toEqual({
        name,
        faults: [],
      });
    }
  }

  expect(opened).toEqual(expect.arrayContaining(['Map', 'TrackSummary']));
  expect([...complaints].filter(text => !NOT_OURS.test(text))).toEqual([]);
});
