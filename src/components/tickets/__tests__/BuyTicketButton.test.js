import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import bundle from '../../../../dev/fake-api/responses/bundle.json';
import { renderWithApp } from '../../../../dev/testing/render';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { createLinking } from '../../../../dev/testing/standins/linking';
import { BuyTicketButton } from '../BuyTicketButton';

const rider = setUpRiderPlatform();
const APP_STORE_SEARCH_URL = 'itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software';

async function pressBuyTicket(networkIds, { systemName = 'android', linking = createLinking() } = {}) {
  const itinerary = { legs: [{ network: null }, ...networkIds.map((id) => ({ network: { id } }))] };
  const platform = await rider.createPlatform({ bundle, linking, system: { name: systemName } });
  await renderWithApp(<BuyTicketButton itinerary={itinerary} />, { platform });
  fireEvent.press(await screen.findByRole('button', { name: 'Buy ticket' }));
  return linking;
}

test.each([
  ['palmbus', 'android', ['com.is.android.cannes'], 'android-app://com.is.android.cannes'],
  ['palmbus', 'android', [], 'https://play.google.com/store/apps/details?id=com.is.android.cannes'],
  ['envibus', 'android', [], 'https://play.google.com/store/search?c=apps&q=Envibus%20Ticket'],
  ['ter', 'ios', [], 'https://apps.apple.com/app/id343889987'],
  ['palmbus', 'ios', ['itms-apps'], `${APP_STORE_SEARCH_URL}&term=Palm%20Bus`],
  ['palmbus', 'ios', [], 'https://palmdeplacements.fr/tickets/'],
  ['sillages', 'android', [], 'https://sillages.paysdegrasse.fr/'],
])('%s on %s with the apps %j opens %s', async (networkId, systemName, installedApps, expectedUrl) => {
  const linking = await pressBuyTicket([networkId, networkId], {
    systemName,
    linking: createLinking({ installedApps }),
  });
  await waitFor(() => expect(linking.getOpenedUrls()).toEqual([expectedUrl]));
});

test('a trip on two networks opens the one that the rider chooses', async () => {
  const linking = await pressBuyTicket(['ter', 'sillages']);
  expect(screen.getByText('This trip uses 2 networks. Each may need its own ticket.')).toBeVisible();
  fireEvent.press(screen.getByText('Sillages'));
  await waitFor(() => expect(linking.getOpenedUrls()).toEqual(['https://sillages.paysdegrasse.fr/']));
});

test('a toast reports that no target could be opened', async () => {
  const linking = { ...createLinking(), openUrl: () => Promise.reject(new Error('No handler')) };
  await pressBuyTicket(['sillages'], { linking });
  expect(await screen.findByText(/^Sillages tickets could not be opened/)).toBeOnTheScreen();
});
