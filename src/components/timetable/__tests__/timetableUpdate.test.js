import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderWithApp } from '../../../../dev/testing/render';
import { createStopFavorite } from '../../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { FavoritesScreen } from '../../../screens/favorites/FavoritesScreen';
import { LineDetailScreen } from '../../../screens/lines/LineDetailScreen';
import { TimetableFreshness } from '../TimetableFreshness';

const rider = setUpRiderPlatform();

const buildLineBundle = (version, patterns) => buildBundle({ version, lines: [{ name: 'A', patterns }] });
const OLD_BUNDLE = buildLineBundle('old', [
  { stops: ['Inria', 'Templiers', 'Tulipes', 'Antibes'], times: ['23:58'] },
  { stops: ['Tulipes', 'Antibes'], times: ['00:01', '00:02', '00:03'] },
]);
const NEW_BUNDLE = buildLineBundle('new', [{ stops: ['Templiers', 'Antibes'], times: ['12:34'] }]);

async function renderBesideUpdateButton(element, records) {
  const platform = await rider.createPlatform({ bundle: OLD_BUNDLE, records });
  await renderWithApp(
    <>
      {element}
      <TimetableFreshness />
    </>,
    { platform },
  );
}

async function installNewBundle() {
  rider.fakeApi.setResponse('GET /timetable/version', { body: { version: NEW_BUNDLE.version, networks: [] } });
  rider.fakeApi.setResponse('GET /timetable/bundle', { body: NEW_BUNDLE });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Update now' })));
}

test('an update that removes a favorite stop marks it while Favorites is open', async () => {
  await renderBesideUpdateButton(<FavoritesScreen />, { favorites: [createStopFavorite('envibus:Inria', 'Inria')] });
  await screen.findAllByText('Antibes');
  await installNewBundle();
  expect(await screen.findByLabelText('Inria, no longer served')).toBeVisible();
});

test('an update that shortens a line replaces its open grid', async () => {
  await renderBesideUpdateButton(<LineDetailScreen route={{ params: { lineId: 'envibus:A' } }} />);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Timetable' }));
  await screen.findAllByRole('button', { name: /Leaves Inria/ });
  await installNewBundle();
  expect(await screen.findByText('12:34')).toBeVisible();
});
