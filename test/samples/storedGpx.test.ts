import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {importFile} from '../../redux/actions/importActions';
import {
  backupOf,
  restart,
  restore,
  startPhone,
} from '../unit/services/storage/phone';

const FOLDER = join(__dirname, '../../../shared/samples/gpx');

test('all that the samples hold survives a restart and a backup', async () => {
  const phone = await startPhone();
  for (const name of readdirSync(FOLDER).filter(each => /\.gpx$/.test(each))) {
    phone.services.exchange.willPick(name, readFileSync(join(FOLDER, name)));
    await phone.dispatch(importFile());
  }
  const imported = await phone.contents();
  expect(imported.waypoints.length).toBeGreaterThan(100);
  expect(imported.tracks.length).toBeGreaterThan(10);
  expect(await (await restart(phone)).contents()).toEqual(imported);

  const newPhone = await startPhone();
  await restore(newPhone, await backupOf(phone));
  expect(await newPhone.contents()).toEqual(imported);
});
