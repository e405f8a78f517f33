import { expect, test } from './support/fixtures';

test.use({ backend: 'fake' });

test('downloads the timetable once online after a first launch offline', async ({ app, page, fakeApi }) => {
  await app.setOffline(true);
  await app.open();
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeDisabled();
  expect(fakeApi.requests).toEqual([]);

  await app.setOffline(false);

  await expect.poll(() => fakeApi.requests.map(({ path }) => path)).toContain('/timetable/bundle');
});
