import {expect, test} from '../support/app';

test('after "Not now", the banner asks for location', async ({app, panel}) => {
  await app.open({allowLocation: false});
  await expect(app.text('Location off')).toBeVisible();
  await expect(panel.requests('location')).toHaveCount(0);

  await app.button('Allow location').click();
  await expect(app.text('Location off')).toBeHidden();
  await expect(panel.switchedOn).toContainText('Location');
});

test('each way of losing access while running has its remedy', async ({
  app,
  panel,
}) => {
  await app.open();
  await panel.toggle('Location services', false);
  await app.button('Turn on location').click();
  await expect(panel.requests('location settings')).toHaveCount(1);
  await panel.toggle('Location services', true);

  await panel.choose('Permission', 'Approximate');
  await app.button('Allow precise location').click();
  await expect(app.text('Approximate location only')).toBeHidden();

  await panel.choose('Permission', 'Blocked');
  await app.button('Open settings').click();
  await expect(panel.requests('app settings')).toHaveCount(1);
  await expect(panel.switchedOn).not.toContainText('Location');
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('the banner leaves Record in view', async ({app}) => {
    await app.open({allowLocation: false});
    await app.goTo('Map');
    await expect(app.button('Allow location')).toBeInViewport({ratio: 1});
    await expect(app.button('Record')).toBeInViewport({ratio: 1});
  });
});
