import {addWaypoint} from '../../../../redux/actions/waypointActions';
import {draftNamed, pointsFrom, stock} from '../../../support/library';
import {keysLike, restart, startPhone} from './phone';

const NOTICE = 'Some saved data is damaged';

async function startDamaged(pattern: RegExp, damage: (text: string) => string) {
  const earlier = await startPhone();
  await earlier.dispatch(stock({waypoints: 64, tracks: [2500]}));
  const [key] = keysLike(earlier.disk, pattern);
  const bytes = damage(earlier.disk.get(key));
  earlier.disk.set(key, bytes);
  return {phone: await restart(earlier), bytes};
}

describe.each([
  ['cut short', text => text.slice(0, text.length / 2)],
  ['empty', () => ''],
  ['of another shape', () => '{"a":[1]}'],
  ['a list of other things', () => '[null,7,[],{}]'],
])('a value that is %s', (_kind, damage) => {
  test('costs one bucket, is reported once, and keeps its bytes', async () => {
    const {phone, bytes} = await startDamaged(/waypoints/, damage);
    expect(phone.names()).toHaveLength(32);
    expect(phone.message().title).toBe(NOTICE);

    phone.dispatch(addWaypoint(draftNamed('Hut')));
    const next = await restart(phone);
    expect(next.names()).toHaveLength(33);
    expect(next.message()).toBeUndefined();
    expect([...next.disk.values()]).toContain(bytes);
  });

  test('costs one chunk of points', async () => {
    const {phone, bytes} = await startDamaged(/tracks\/\d+\/1$/, damage);
    expect((await phone.contents()).tracks[0].points).toEqual([
      ...pointsFrom(0, 1000),
      ...pointsFrom(2000, 500),
    ]);
    expect(phone.message().title).toBe(NOTICE);
    expect([...(await restart(phone)).disk.values()]).toContain(bytes);
  });

  test('costs a track its name but not its points', async () => {
    const {phone, bytes} = await startDamaged(/tracks\/\d+$/, damage);
    const next = await restart(phone);
    const {tracks} = await next.contents();
    expect(tracks).toMatchObject([
      {name: 'Recovered track', pointCount: 2500, points: pointsFrom(0, 2500)},
    ]);
    expect(tracks[0].distanceM / (2499 * 2.78)).toBeCloseTo(1, 2);
    expect([...next.disk.values()]).toContain(bytes);
  });

  test('costs nothing if it is the commit of an import', async () => {
    const {phone} = await startDamaged(/committed/, damage);
    expect(phone.names()).toHaveLength(64);
    expect(phone.state().tracks).toHaveLength(1);
  });
});

test('one invalid waypoint does not cost its bucket', async () => {
  const {phone} = await startDamaged(/waypoints/, text =>
    text.replace('"lat":40,', '"lat":400,'),
  );
  expect(phone.names()).toHaveLength(63);
  expect(phone.names()).not.toContain('P0');
});
