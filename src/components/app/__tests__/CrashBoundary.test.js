import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../../dev/testing/render';
import { AppText } from '../../common';

let isBroken;

function UnstableScreen() {
  if (isBroken) throw new Error('Raw error text');
  return <AppText>Content</AppText>;
}

beforeEach(() => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('replaces a screen that throws, without showing the error message', async () => {
  await renderWithApp(<UnstableScreen />);

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(screen.queryByText(/Raw error text/)).toBeNull();
});

test('renders the screen again on Retry', async () => {
  await renderWithApp(<UnstableScreen />);
  isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
