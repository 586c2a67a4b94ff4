import {expect, test} from '../support/app';

test.use({viewport: {width: 320, height: 640}});

test('on a narrow window the app fills it, and the world outlives a restart', async ({
  app,
  panel,
  page,
}) => {
  await app.open();
  expect(await app.phone.boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 320,
    height: 640,
  });
  await panel.choose('Replay speed', '50×');
  await panel.walkAlong(0, 111.195);
  await panel.arrival();
  await app.restart();
  await expect(page.getByLabel('True position')).toContainText(
    '47.422070° N 10.985365° E',
  );
  await expect(panel.switchedOn).toHaveText('On: Location');
  await expect(panel.requests('Asked for')).toHaveCount(0);
});
