import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {selectTarget} from '../../../../redux/slices/waypointSlice';
import {restore, startPhone} from './phone';

// Users have data like these files, so they are never made again.
const fixture = (name: string) =>
  readFileSync(join(__dirname, '../../../fixtures/storage-v1', name), 'utf8');

const SETTINGS = {units: 'nautical', coordFormat: 'MGRS'};
const CONTENTS = {
  waypoints: [
    {
      name: 'BH-007',
      lat: 48.24947912,
      lon: 16.41450134,
      altitudeM: 170.5,
      source: 'gps',
      quality: {fixType: 'rtkFixed', hAccM: 0.014, fixCount: 60},
    },
    {
      name: 'Höllentalangerhütte',
      notes: 'Winter room\nKey: 🔑',
      symbol: 'shelter',
      quality: null,
    },
    {name: 'P0', altitudeM: null},
    {name: 'P1'},
  ],
  tracks: [
    {
      name: 'Morning walk',
      distanceM: 4000,
      startedAt: '2026-06-01T08:00:00.000Z',
      points: [
        {lat: 47, segment: 0, altitudeM: 1200.25},
        {},
        {},
        {
          lat: 47.000075,
          lon: 11.000001234567,
          segment: 1,
          timeMs: Date.parse('2026-06-01T08:00:06Z'),
          altitudeM: null,
          speedMps: 1.39,
          courseDeg: 12,
          accuracyM: 4.5,
        },
      ],
    },
    {name: 'T0', points: [{}, {}, {lat: 47.00005}]},
  ],
};

test('storage of version 1 opens, and is left as it was', async () => {
  const values = JSON.parse(fixture('values.json'));
  const phone = await startPhone(new Map(Object.entries(values)));

  expect(await phone.contents()).toMatchObject(CONTENTS);
  expect(phone.state().settings).toMatchObject(SETTINGS);
  expect(selectTarget(phone.state()).name).toBe('Höllentalangerhütte');
  expect(Object.fromEntries(phone.disk)).toEqual(values);
});

test('a backup of version 1 restores', async () => {
  const phone = await startPhone();
  await restore(phone, fixture('backup.jsonl'));

  expect(await phone.contents()).toMatchObject(CONTENTS);
  expect(phone.state().settings).toMatchObject(SETTINGS);
});
